import { dateAt, shiftDate, type LocalDate } from '../../time/dates';
import { clockOf, loggedTimeAt } from '../../time/loggedTime';
import { draftOfDate, draftOfTime, type TimeDraft } from '../../time/timeDraft';
import type { Entry, EntryType } from '../entry';
import type { DraftStart } from './draft';

export function startOfEntry(entry: Entry): DraftStart {
  return { ...entry, time: draftOfTime(entry.occurredAt), note: entry.note ?? '' };
}

export function blankStart(type: EntryType, date: LocalDate, now: number): DraftStart {
  return { type, time: startingTime(type, date, now), note: '', payload: {} };
}

function startingTime(type: EntryType, date: LocalDate, now: number): TimeDraft {
  const current = loggedTimeAt(now);
  const isToday = date === dateAt(now);
  if (type === 'sleep') {
    // A bedtime is rarely "now", so its clock is left to pick. In the morning it was last night.
    return draftOfDate(isToday && clockOf(current) < '12:00' ? shiftDate(date, -1) : date);
  }
  return isToday ? draftOfTime(current) : draftOfDate(date, clockOf(current));
}
