import type { DraftStart } from '../entries/drafts/draft';
import type { Entry, EntryType } from '../entries/entry';
import { dateAt, type LocalDate } from '../time/dates';
import { loggedTimeAt, type ClockTime } from '../time/loggedTime';
import { draftOfDate, draftOfTime } from '../time/timeDraft';

/** One plan on one date, with the title and time it was made with. It is never data. */
export type PlanItem = {
  id: string;
  /** Null once the plan is deleted. */
  planId: string | null;
  childId: string;
  date: LocalDate;
  title: string;
  entryType: EntryType;
  timeOfDay: ClockTime;
  state: 'pending' | 'confirmed' | 'skipped';
  entryId: string | null;
};

/** Repeats what was given or done last time, and never what was observed. */
export function startOfItem(item: PlanItem, lastConfirmed: Entry | null, now: number): DraftStart {
  const time =
    item.date === dateAt(now)
      ? draftOfTime(loggedTimeAt(now))
      : draftOfDate(item.date, item.timeOfDay);
  const shared = { time, note: '', planTitle: item.title };

  switch (lastConfirmed?.type) {
    case 'meal': {
      const { name, ingredients } = lastConfirmed.payload;
      return { ...shared, type: 'meal', payload: { name, ingredients } };
    }
    case 'supplement':
      return { ...shared, type: 'supplement', payload: lastConfirmed.payload };
    case 'activity': {
      const { name, durationMin } = lastConfirmed.payload;
      return { ...shared, type: 'activity', payload: { name, durationMin } };
    }
    default:
      return { ...shared, type: item.entryType, payload: {} };
  }
}
