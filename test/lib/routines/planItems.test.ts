import { openEntryForm } from '../../../lib/entries/openEntryForm';
import { formForItem } from '../../../lib/entries/formRequest';
import { saveEntry } from '../../../lib/entries/saveEntry';
import { openItems } from '../../../lib/routines/openItems';
import { reopenItem, skipItem } from '../../../lib/routines/planItemsDb';
import { deletePlan, savePlan } from '../../../lib/routines/savePlan';
import {
  activity,
  bowel,
  episode,
  meal,
  MINA,
  MON,
  plan,
  supplement,
  THU,
  TUE,
  WED,
} from '../../builders';
import { fakePhone } from '../../fakePhone';

const daily = plan();

function onWednesday(routine = daily) {
  return fakePhone({ plans: [routine], now: 'Wed 12:00' });
}

function itemsOn(phone, date) {
  return openItems(phone, MINA.id, date);
}

async function confirm(phone, date, content = supplement()) {
  const [item] = await itemsOn(phone, date);
  await saveEntry(phone, { childId: MINA.id, content, planItemId: item.id });
  return item;
}

describe('an item', () => {
  test('is made once, however quickly its date is opened', async () => {
    const phone = await onWednesday();

    await Promise.all([itemsOn(phone, MON), itemsOn(phone, MON), itemsOn(phone, MON)]);

    expect(await itemsOn(phone, MON)).toHaveLength(1);
  });

  test('is not made for a date before its plan was', async () => {
    const phone = await fakePhone({ now: '2026-05-10 12:00' });
    await savePlan(phone, MINA.id, daily);

    expect(await itemsOn(phone, '2026-05-01')).toEqual([]);
  });

  test('in the future cannot be confirmed', async () => {
    await expect(confirm(await onWednesday(), THU)).rejects.toThrow('future');
  });

  test('cannot be confirmed twice', async () => {
    const phone = await onWednesday();
    await confirm(phone, MON);

    await expect(confirm(phone, MON)).rejects.toThrow('logged already');
  });

  test('that cannot be confirmed takes its entry back with it', async () => {
    const phone = await onWednesday();
    phone.database.failOn(/UPDATE plan_items/);

    await expect(confirm(phone, MON)).rejects.toThrow();

    expect(await phone.storedEntries()).toEqual([]);
  });

  test('that is undone leaves its entry in the log', async () => {
    const phone = await onWednesday();
    const item = await confirm(phone, MON);

    await reopenItem(phone.database, item.id);

    expect(await itemsOn(phone, MON)).toMatchObject([{ state: 'pending' }]);
    expect(await phone.storedEntries()).toHaveLength(1);
  });
});

describe('changing a plan', () => {
  test('from Monday 19:00 to Tuesday 08:00 leaves the past as it was', async () => {
    const mondays = plan({ weekdays: [1] });
    const phone = await onWednesday(mondays);
    await confirm(phone, MON);

    await savePlan(phone, MINA.id, { ...mondays, weekdays: [2], timeOfDay: '08:00' }, mondays);

    expect(await itemsOn(phone, MON)).toMatchObject([{ timeOfDay: '19:00', state: 'confirmed' }]);
    expect(await itemsOn(phone, TUE)).toEqual([]);
  });

  test.each([
    [TUE, 'Evening supplement'],
    [WED, 'Drops'],
  ])('by its title leaves the pending item of %s as "%s"', async (date, title) => {
    const phone = await onWednesday();
    await itemsOn(phone, date);

    await savePlan(phone, MINA.id, { ...daily, title: 'Drops' }, daily);

    expect(await itemsOn(phone, date)).toMatchObject([{ title }]);
  });

  test("by pausing it removes today's pending item", async () => {
    const phone = await onWednesday();
    await itemsOn(phone, WED);

    await savePlan(phone, MINA.id, { ...daily, active: false }, daily);

    expect(await itemsOn(phone, WED)).toEqual([]);
  });

  test("by deleting it keeps today's skipped item", async () => {
    const phone = await onWednesday();
    const [item] = await itemsOn(phone, WED);
    await skipItem(phone.database, item.id);

    await deletePlan(phone, daily.id);

    expect(await itemsOn(phone, WED)).toMatchObject([
      { title: 'Evening supplement', state: 'skipped' },
    ]);
  });

  test('by deleting it keeps every entry', async () => {
    const phone = await onWednesday();
    await confirm(phone, WED);

    await deletePlan(phone, daily.id);

    expect(await phone.storedEntries()).toHaveLength(1);
  });
});

test.each([
  {
    last: meal({ name: 'Porridge', ingredients: ['oats'], photoFile: 'a.jpg' }),
    repeated: { name: 'Porridge', ingredients: ['oats'] },
  },
  { last: activity({ rating: 5 }), repeated: { name: 'Swimming', durationMin: 30 } },
  { last: episode({ intensity: 4 }), repeated: {} },
  { last: bowel(), repeated: {} },
])('the next $last.type item repeats no observation', async ({ last, repeated }) => {
  const phone = await onWednesday(plan({ entryType: last.type }));
  await confirm(phone, MON, last);
  const [next] = await itemsOn(phone, WED);

  const { start } = await openEntryForm(phone, formForItem(next));

  expect(start.payload).toEqual(repeated);
});
