import { chartMarks } from '../../../lib/insights/chartMarks';
import { loadTrendLog } from '../../../lib/insights/insightsDb';
import { measure } from '../../../lib/insights/measures';
import { buildSeries } from '../../../lib/insights/series';
import { comparisonWords } from '../../../lib/insights/words/comparisonWords';
import { windowsSentence } from '../../../lib/insights/words/reviewWords';
import { coverageWords, seriesSummary } from '../../../lib/insights/words/seriesWords';
import { openItems } from '../../../lib/routines/openItems';
import { skipItem } from '../../../lib/routines/planItemsDb';
import { formatDayAndTime } from '../../../lib/time/timeWords';
import {
  bowel,
  episode,
  instant,
  LOCALE,
  meal,
  MINA,
  MON,
  nap,
  night,
  plan,
  positiveMoment,
  SAT,
  SUN,
  TUE,
  waking,
  WED,
} from '../../builders';
import { fakePhone } from '../../fakePhone';
import {
  axisOf,
  comparisonOf,
  dayOf,
  EPISODES,
  MILK,
  NIGHT_SLEEP,
  NIGHT_WAKINGS,
  read,
  repeatedOf,
  reviewOf,
  seriesOf,
} from './views';

test('nights of 10, 9 and 8 hours are 3 of 7 days recorded, and average 9 hours', () => {
  const series = seriesOf(NIGHT_SLEEP, [
    night('Mon 21:00', 'Tue 07:00'),
    night('Tue 21:00', 'Wed 06:00'),
    night('Thu 22:00', 'Fri 06:00'),
  ]);

  expect(coverageWords(series)).toBe('3 of 7 days recorded');
  expect(series.average.mean).toBe(9 * 60);
});

test('Monday, Wednesday and Thursday are a lone dot, a hatched Tuesday and one line', () => {
  const nights = [
    night('Mon 00:00', 'Mon 08:00'),
    night('Tue 21:00', 'Wed 07:00'),
    night('Wed 21:00', 'Thu 06:00'),
  ];

  // Each day is 10 wide.
  const { dots, gaps, lines } = chartMarks(seriesOf(NIGHT_SLEEP, nights), 70, 50);

  expect(dots.map((dot) => dot.x)).toEqual([5, 25, 35]);
  expect(gaps[0]).toMatchObject({ x: 10, width: 10 });
  expect(lines).toMatchObject([{ from: { x: 25 }, to: { x: 35 } }]);
});

test('a date with only a nap is not a short night', () => {
  const sleeps = [
    night('Mon 21:00', 'Tue 07:00'),
    night('Tue 21:00', 'Wed 07:00'),
    nap('Fri 13:00', 'Fri 13:30'),
  ];

  expect(seriesOf(NIGHT_SLEEP, sleeps).average).toMatchObject({ recordedDays: 2, mean: 10 * 60 });
});

test('two pieces are one night, dated by its morning, with the break as a waking', () => {
  const pieces = [night('Mon 20:00', 'Mon 23:30'), night('Tue 00:15', 'Tue 06:30')];

  expect(read(NIGHT_SLEEP, pieces, TUE).value).toBe(9 * 60 + 45);
  expect(read(NIGHT_WAKINGS, pieces, TUE).value).toBe(1);
});

test('a night whose second piece is in progress is not recorded', () => {
  const pieces = [night('Mon 20:00', 'Mon 23:30'), night('Tue 00:15')];

  expect(read(NIGHT_SLEEP, pieces, TUE).state).toBe('notRecorded');
});

test('only "Slept through" turns a night with no wakings into none logged', () => {
  const nights = [
    night('Mon 21:00', 'Tue 07:00'),
    night('Tue 21:00', 'Wed 07:00', { sleptThrough: true }),
  ];

  expect(read(NIGHT_WAKINGS, nights, TUE).state).toBe('notRecorded');
  expect(read(NIGHT_WAKINGS, nights, WED).state).toBe('noneLogged');
});

test.each([
  ['2026-10-24 21:00 +02:00', '2026-10-25 07:00 +01:00', 11],
  ['2026-03-28 21:00 +01:00', '2026-03-29 07:00 +02:00', 9],
])('a Berlin night from %s to %s lasts %i hours', (from, to, hours) => {
  expect(read(NIGHT_SLEEP, [night(from, to)], to.slice(0, 10)).value).toBe(hours * 60);
});

test('a day of only positive moments is a 0 in the average, and a day of only meals is a gap', () => {
  const entries = [
    episode({ at: 'Mon 09:00' }),
    episode({ at: 'Mon 17:00' }),
    episode({ at: 'Thu 09:00' }),
    positiveMoment({ at: 'Fri 09:00' }),
    meal({ at: 'Sat 12:00' }),
  ];

  const series = seriesOf(EPISODES, entries);

  expect(coverageWords(series)).toBe('3 of 7 days recorded');
  expect(series.average.mean).toBe(1);
  expect(read(EPISODES, entries, SAT).state).toBe('notRecorded');
});

test('an episode with no intensity is counted, but left out of the mean intensity', () => {
  const episodes = [episode({ intensity: 4 }), episode(), episode({ intensity: 2 })];

  expect(read(EPISODES, episodes).value).toBe(3);
  expect(dayOf(measure('intensity'), episodes)).toMatchObject({
    reading: { value: 3 },
    leftOut: { blank: 1 },
  });
});

test('two bowel movements in a week are never 0.3 a day', () => {
  const series = seriesOf(measure('bowelMovements'), [
    bowel({ at: 'Mon 08:00' }),
    bowel({ at: 'Thu 08:00' }),
  ]);

  expect(coverageWords(series)).toBe('2 of 7 days recorded');
  expect(seriesSummary(series, LOCALE)).toBe(
    'Average: 1.0 bowel movements logged a day, on the 2 days it was recorded.',
  );
});

test('a meal of oats beside one with no ingredients is milk not listed, with 1 meal blank', () => {
  const meals = [meal({ ingredients: ['oats'] }), meal({ name: 'School lunch', ingredients: [] })];

  expect(dayOf(MILK, meals)).toMatchObject({
    reading: { state: 'noneLogged' },
    leftOut: { blank: 1 },
  });
});

test('a meal with no ingredients is a meal, and says nothing about milk', () => {
  const meals = [meal({ name: 'School lunch', ingredients: [] })];

  expect(read(measure('meals'), meals).state).toBe('present');
  expect(read(MILK, meals).state).toBe('notRecorded');
});

test('each side of a comparison states its base', () => {
  const axis = axisOf(30);
  const entries = [
    ...axis.dates.slice(0, 15).map((date) => meal({ at: `${date} 08:00`, ingredients: ['milk'] })),
    ...axis.dates.slice(15, 29).map((date) => meal({ at: `${date} 08:00`, ingredients: ['oats'] })),
    ...axis.dates.slice(0, 17).map((date) => episode({ at: `${date} 16:00` })),
  ];

  const { result } = comparisonWords(
    MILK,
    EPISODES,
    comparisonOf(MILK, EPISODES, entries, axis),
    LOCALE,
  );

  expect(result.sides).toMatchObject([
    { title: 'Milk listed', base: 'Behavior recorded on 15 of 15 days.' },
    { title: 'Milk not listed', base: 'Behavior recorded on 2 of 14 days.' },
  ]);
});

test('a 03:00 episode sees its own waking, in a night that ended after it', () => {
  const sleep = night('Mon 21:00', 'Tue 07:00', { nightWakes: [waking('Tue 02:50', 30)] });

  const review = reviewOf(episode({ at: 'Tue 03:00' }), [sleep]);

  expect(review.lane('sleep').items).toMatchObject([{ notCounted: 'endedAfter' }]);
  expect(review.nightWakings).toBe('present');
});

test('an event with no meal before it is not a window without milk', () => {
  const { rows } = repeatedOf([
    meal({ at: 'Mon 12:00', ingredients: ['milk', 'oats'] }),
    episode({ at: 'Mon 15:00' }),
    meal({ at: 'Wed 12:00', ingredients: ['rice'] }),
    episode({ at: 'Wed 15:00' }),
    episode({ at: 'Fri 15:00' }),
  ]);

  expect(windowsSentence(rows.milk.windows)).toBe('present in 1 of 3 windows, recorded in 2 of 3');
});

test('one meal counts for three close events, and the view knows that they were close', () => {
  const episodes = ['Mon 15:00', 'Mon 15:20', 'Mon 15:40'].map((at) => episode({ at }));

  const result = repeatedOf([meal({ at: 'Mon 12:00', ingredients: ['milk'] }), ...episodes]);

  expect(result.rows.milk.windows).toMatchObject({ present: 3, total: 3 });
  expect(result.closeAfterAnother).toBe(2);
});

test('24 hours before 16:00 on the day that New York springs forward is 15:00', () => {
  const { window } = reviewOf(episode({ at: '2026-03-08 16:00 -04:00' }), []);

  expect(window.start).toBe(instant('2026-03-07 15:00 -05:00'));
});

test('a skipped and a pending supplement are both not recorded', async () => {
  const phone = await fakePhone({ plans: [plan()] });
  const [monday] = await openItems(phone, MINA.id, MON);
  await skipItem(phone.database, monday.id);
  await openItems(phone, MINA.id, TUE);

  const { log, axis } = await loadTrendLog(phone.database, MINA.id, 7, SUN);

  expect(buildSeries(log, measure('supplements'), axis).recordedDays).toBe(0);
});

test('a Berlin breakfast keeps its date and time in any zone', () => {
  const breakfast = meal({ at: '2026-07-10 07:30 +02:00' });

  expect(read(measure('meals'), [breakfast], '2026-07-10').state).toBe('present');
  expect(formatDayAndTime(breakfast.occurredAt, '2026-07-20', LOCALE)).toBe('Fri 10 Jul, 07:30');
});
