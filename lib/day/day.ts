import { inTimeOrder, type Entry, type EntryType } from '../entries/entry';
import { lastDateOfSleep } from '../entries/sleep';
import { nightsOf } from '../insights/sleepPeriods';
import type { PlanItem } from '../routines/planItem';
import type { LocalDate } from '../time/dates';
import { clockOf } from '../time/loggedTime';
import { formatDuration } from '../time/timeWords';

export type DayLog = {
  date: LocalDate;
  /** The date's own entries, and the sleeps of the dates just before it. */
  entries: Entry[];
  /** By time of day. */
  items: PlanItem[];
};

/** A confirmed item and its entry are one row. */
export type TimelineRow = { entry: Entry; item: PlanItem | null } | { entry: null; item: PlanItem };

export function timelineRows(day: DayLog, today: LocalDate): TimelineRow[] {
  const entries = entriesTouching(day, today);
  const rows: TimelineRow[] = entries.map((entry) => ({
    entry,
    item: day.items.find((item) => item.entryId === entry.id) ?? null,
  }));

  // An item has a clock time and no zone, so it is placed by the clock times the entries show.
  for (const item of day.items.filter(
    ({ entryId }) => !entries.some((entry) => entry.id === entryId),
  )) {
    const firstLater = rows.findIndex(
      ({ entry }) => entry?.date === day.date && clockOf(entry.occurredAt) > item.timeOfDay,
    );
    rows.splice(firstLater === -1 ? rows.length : firstLater, 0, { entry: null, item });
  }
  return rows;
}

/** What a tile on Today says under its name. */
export function loggedSoFar(today: DayLog, type: EntryType): string {
  if (type === 'sleep') {
    const sleeps = inTimeOrder(today.entries).filter((entry) => entry.type === 'sleep');
    const lastNight = nightsOf(sleeps).find((night) => night.date === today.date);
    if (lastNight) {
      return lastNight.minutes === null ? 'In progress' : formatDuration(lastNight.minutes);
    }
  }
  const count = entriesTouching(today, today.date).filter((entry) => entry.type === type).length;
  return count === 0 ? 'Not recorded' : `${count} logged`;
}

function entriesTouching({ date, entries }: DayLog, today: LocalDate): Entry[] {
  return inTimeOrder(entries).filter(
    (entry) =>
      entry.date === date ||
      (entry.type === 'sleep' && lastDateOfSleep(entry.payload, today) >= date),
  );
}
