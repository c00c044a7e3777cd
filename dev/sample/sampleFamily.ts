import type { Child, ChildProfile } from '../../lib/children/child';
import { writeChild } from '../../lib/children/childrenDb';
import { writeEntry } from '../../lib/entries/entriesDb';
import { createEntry, type Entry, type EntryContent } from '../../lib/entries/entry';
import { sleepEnd } from '../../lib/entries/sleep';
import { isDueOn, WEEKDAYS, type Plan } from '../../lib/routines/plan';
import { confirmItem, insertItem } from '../../lib/routines/planItemsDb';
import { writePlan } from '../../lib/routines/plansDb';
import type { Sql, Storage } from '../../lib/storage/database';
import { dateAt, datesIn, lastDays, shiftDate, type LocalDate } from '../../lib/time/dates';
import { HOUR, instantAt } from '../../lib/time/loggedTime';
import { createDice, type Dice } from './dice';
import { busyDay, patchyDay } from './madeUpDay';

type Routine = Pick<Plan, 'title' | 'entryType' | 'timeOfDay' | 'weekdays' | 'reminderOn'>;

const ROUTINES: Routine[] = [
  {
    title: 'Breakfast',
    entryType: 'meal',
    timeOfDay: '07:30',
    weekdays: WEEKDAYS,
    reminderOn: false,
  },
  {
    title: 'Afternoon activity',
    entryType: 'activity',
    timeOfDay: '16:00',
    weekdays: [2, 4],
    reminderOn: false,
  },
  {
    title: 'Evening supplement',
    entryType: 'supplement',
    timeOfDay: '19:00',
    weekdays: WEEKDAYS,
    reminderOn: true,
  },
];

type MadeUpChild = {
  profile: ChildProfile;
  days: number;
  seed: number;
  routines: Routine[];
  makeDay: (date: LocalDate, dice: Dice) => EntryContent[];
};

/** Two made-up children, with 90 patchy days that end today. */
export function loadSampleFamily(storage: Storage): Promise<Child[]> {
  const birthDate = shiftDate(dateAt(storage.now()), -2300);
  return replaceLog(storage, [
    {
      profile: { name: 'Mina', birthDate, color: 'teal' },
      days: 90,
      seed: 20_271,
      routines: ROUTINES,
      makeDay: patchyDay,
    },
    {
      profile: { name: 'Theo', birthDate: null, color: 'peach' },
      days: 90,
      seed: 31_415,
      routines: ROUTINES.slice(0, 1),
      makeDay: patchyDay,
    },
  ]);
}

export type BusyLog = {
  days: number;
  entriesPerDay?: number;
  routineCount?: number;
  seed?: number;
};

/** One made-up child with a full log, for timing. */
export async function loadBusyLog(
  storage: Storage,
  { days, entriesPerDay = 15, routineCount = 3, seed = 27_182 }: BusyLog,
): Promise<Child> {
  const [child] = await replaceLog(storage, [
    {
      profile: { name: 'Sam', birthDate: null, color: 'blue' },
      days,
      seed,
      routines: Array.from(
        { length: routineCount },
        (_, index) => ROUTINES[index % ROUTINES.length],
      ),
      makeDay: (date, dice) => busyDay(date, dice, entriesPerDay),
    },
  ]);
  return child;
}

function replaceLog(storage: Storage, madeUp: MadeUpChild[]): Promise<Child[]> {
  return storage.database.transaction(async (transaction) => {
    await transaction.run('DELETE FROM children');
    const children: Child[] = [];
    for (const each of madeUp) children.push(await addChild(transaction, storage, each));
    return children;
  });
}

async function addChild(
  sql: Sql,
  storage: Storage,
  { profile, days, seed, routines, makeDay }: MadeUpChild,
): Promise<Child> {
  const { newId, now } = storage;
  const child = { ...profile, id: newId() };
  const range = lastDays(days, dateAt(now()));
  const plans = routines.map((routine): Plan => ({
    ...routine,
    id: newId(),
    childId: child.id,
    active: true,
    reminderLeadMin: 10,
    appliesFrom: range.from,
  }));
  await writeChild(sql, child, now());
  for (const plan of plans) await writePlan(sql, plan);

  // From today backwards, so that a long log ends in the same days as a short one.
  const dice = createDice(seed);
  for (const date of datesIn(range).reverse()) {
    const entries = makeDay(date, dice)
      .map((content) => createEntry(newId(), child.id, content))
      .filter((entry) => loggedAt(entry) <= now());
    for (const entry of entries) await writeEntry(sql, entry, loggedAt(entry));
    await addItems(
      sql,
      storage,
      plans.filter((plan) => isDueOn(plan, date)),
      date,
      entries,
    );
  }
  return child;
}

/** An item is confirmed by an entry of its type within an hour of its time, if there is one. */
async function addItems(
  sql: Sql,
  { newId }: Storage,
  plans: Plan[],
  date: LocalDate,
  entries: Entry[],
): Promise<void> {
  let unclaimed = entries;
  for (const plan of plans) {
    const itemId = newId();
    await insertItem(sql, itemId, plan, date);
    const planned = instantAt(date, plan.timeOfDay);
    const match = unclaimed.find(
      (entry) => entry.type === plan.entryType && Math.abs(entry.instant - planned) < HOUR,
    );
    if (match) await confirmItem(sql, itemId, match.id, date);
    unclaimed = unclaimed.filter((entry) => entry !== match);
  }
}

function loggedAt(entry: Entry): number {
  return entry.type === 'sleep' ? sleepEnd(entry.payload) : entry.instant;
}
