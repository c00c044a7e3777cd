import { loadEventReview } from '../../../lib/insights/insightsDb';
import { laneWords, timeBeforeWords } from '../../../lib/insights/words/reviewWords';
import { episode, instant, meal, MINA, nap, night, THEO, waking } from '../../builders';
import { fakePhone } from '../../fakePhone';
import { reviewOf } from './views';

const event = episode({ at: 'Wed 16:00' });

test.each([
  ['Tue 15:59', 0],
  ['Tue 16:00', 1],
  ['Wed 16:00', 1],
  ['Wed 16:01', 0],
])('a meal at %s is listed %i times before Wed 16:00', (at, times) => {
  expect(reviewOf(event, [meal({ at })]).lane('meal').items).toHaveLength(times);
});

test('the event is left out, and another episode in its minute is not', () => {
  const other = episode({ at: 'Wed 16:00' });

  expect(reviewOf(event, [other]).lane('behavior').items).toMatchObject([{ entry: other }]);
});

test('all six types are shown, and an empty one reads "Not recorded"', () => {
  expect(reviewOf(event, []).lanes.map(laneWords)).toEqual(Array(6).fill('Not recorded'));
});

test('an entry says how long before the event it was', () => {
  const review = reviewOf(event, [meal({ at: 'Wed 12:30' })]);

  expect(timeBeforeWords(review.lane('meal').items[0], review.window)).toBe('3 h 30 min before');
});

test('a nap counts when it ended in the window', () => {
  expect(reviewOf(event, [nap('Tue 15:00', 'Tue 16:30')]).lane('sleep').items).toMatchObject([
    { notCounted: null },
  ]);
});

test('a night counts whole when its last piece ended in the window', () => {
  const pieces = [night('Mon 20:00', 'Mon 23:00'), night('Tue 00:00', 'Tue 07:00')];

  expect(laneWords(reviewOf(episode({ at: 'Wed 06:00' }), pieces).lane('sleep'))).toBe('2 logged');
});

test('a sleep in progress is listed and not counted', () => {
  expect(reviewOf(event, [nap('Wed 14:00')]).lane('sleep').items).toMatchObject([
    { notCounted: 'inProgress' },
  ]);
});

test('a waking in a night that is still in progress is not counted', () => {
  const sleep = night('Mon 21:00', null, { nightWakes: [waking('Tue 02:50', 5)] });

  expect(reviewOf(episode({ at: 'Tue 03:00' }), [sleep]).nightWakings).toBe('notRecorded');
});

test('wakings are none logged when one counted night was slept through', () => {
  const nights = [
    night('Mon 21:00', 'Tue 07:00'),
    night('Tue 21:00', 'Wed 07:00', { sleptThrough: true }),
  ];

  expect(reviewOf(event, nights, { hours: 48 }).nightWakings).toBe('noneLogged');
});

test.each([
  ['Tue 16:01', true],
  ['Tue 16:00', false],
])('with a first entry at %s, starting before logging began is %s', (at, expected) => {
  expect(reviewOf(event, [], { loggingStart: instant(at) }).startsBeforeLogging).toBe(expected);
});

test('the read reaches the first piece of a night at the far edge of 72 hours', async () => {
  const late = episode({ at: 'Sat 00:30' });
  const phone = await fakePhone({
    entries: [night('Mon 20:00', 'Mon 23:00'), night('Tue 11:00', 'Wed 01:00'), late],
  });

  const { lanes } = await loadEventReview(phone.database, MINA.id, late.id, 72);

  expect(lanes.find((lane) => lane.type === 'sleep').items).toHaveLength(2);
});

test("another child's entry cannot be reviewed", async () => {
  const phone = await fakePhone({ children: [MINA, THEO], entries: [event] });

  expect(await loadEventReview(phone.database, THEO.id, event.id, 24)).toBeNull();
});
