import { loggedSoFar, timelineRows } from '../../lib/day/day';
import { loadDay } from '../../lib/day/dayDb';
import { entryTitle } from '../../lib/entries/entryWords';
import { meal, MINA, MON, night, plan, SUN, TUE, WED } from '../builders';
import { fakePhone } from '../fakePhone';

async function titlesOn(date, records, today = SUN) {
  const day = await loadDay(await fakePhone(records), MINA.id, date);
  return timelineRows(day, today).map(({ entry, item }) =>
    entry ? entryTitle(entry) : item.title,
  );
}

test.each([
  [MON, ['Night']],
  [TUE, ['Night']],
  [WED, []],
])('on %s, a night from Monday to Tuesday shows as %j', async (date, titles) => {
  expect(await titlesOn(date, { entries: [night('Mon 21:00', 'Tue 07:00')] })).toEqual(titles);
});

test('a sleep in progress is not shown on tomorrow', async () => {
  expect(await titlesOn(TUE, { entries: [night('Mon 21:00')] }, MON)).toEqual([]);
});

test('entries are in the order they happened, not of their clock times', async () => {
  const entries = [
    meal({ name: 'Landed', at: 'Mon 09:00 -07:00' }),
    meal({ name: 'Took off', at: 'Mon 10:00 +02:00' }),
  ];

  expect(await titlesOn(MON, { entries })).toEqual(['Took off', 'Landed']);
});

test('a plan item stands in time order among the entries', async () => {
  const entries = [
    meal({ name: 'Dinner', at: 'Mon 18:00' }),
    meal({ name: 'Snack', at: 'Mon 20:00' }),
  ];

  expect(await titlesOn(MON, { entries, plans: [plan()] })).toEqual([
    'Dinner',
    'Evening supplement',
    'Snack',
  ]);
});

test.each([
  ['meal', 'Not recorded', []],
  ['meal', '1 logged', [meal({ at: 'Tue 08:00' })]],
  ['sleep', 'In progress', [night('Mon 21:00')]],
  ['sleep', '9 h 45 min', [night('Mon 20:00', 'Mon 23:30'), night('Tue 00:15', 'Tue 06:30')]],
])('the %s tile can read "%s"', async (type, words, entries) => {
  const day = await loadDay(await fakePhone({ entries }), MINA.id, TUE);

  expect(loggedSoFar(day, type)).toBe(words);
});
