import {
  findLastSavedEntry,
  listEntries,
  listEntriesOfTypes,
  listLatestOfType,
} from '../entries/entriesDb';
import type { Entry } from '../entries/entry';
import { MAX_SLEEP_DATE_GAP } from '../entries/sleep';
import { openItems } from '../routines/openItems';
import type { Storage } from '../storage/database';
import { shiftDate, type LocalDate } from '../time/dates';
import type { DayLog } from './day';

export type TodayLog = DayLog & { lastSaved: Entry | null; sleepInProgress: Entry<'sleep'> | null };

export async function loadDay(storage: Storage, childId: string, date: LocalDate): Promise<DayLog> {
  const justBefore = { from: shiftDate(date, -MAX_SLEEP_DATE_GAP), to: shiftDate(date, -1) };
  const earlierSleeps = await listEntriesOfTypes(storage.database, childId, justBefore, ['sleep']);
  const entries = await listEntries(storage.database, childId, { from: date, to: date });
  return {
    date,
    entries: [...earlierSleeps, ...entries],
    items: await openItems(storage, childId, date),
  };
}

export async function loadToday(
  storage: Storage,
  childId: string,
  today: LocalDate,
): Promise<TodayLog> {
  // An older sleep whose end was never known stays in progress, without asking about it every day.
  const [latestSleep] = await listLatestOfType(storage.database, childId, 'sleep', 1);
  return {
    ...(await loadDay(storage, childId, today)),
    lastSaved: await findLastSavedEntry(storage.database, childId),
    sleepInProgress: latestSleep?.payload.wakeTime === null ? latestSleep : null,
  };
}
