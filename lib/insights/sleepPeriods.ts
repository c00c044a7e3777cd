import { inTimeOrder, type Entry } from '../entries/entry';
import { sleepDate, sleepEnd, sleepMinutes } from '../entries/sleep';
import type { LocalDate } from '../time/dates';
import { instantOf } from '../time/loggedTime';
import { groupBy } from './groupBy';
import { sum } from './reading';

/** A nap, or a whole night, which may have been logged in several pieces. */
export type SleepPeriod = {
  id: string;
  date: LocalDate;
  /** When it ended, since that is what puts it in the window before an event. */
  instant: number;
  pieces: Entry<'sleep'>[];
  /** Null while any piece is in progress. */
  minutes: number | null;
};

/** Takes sleeps in time order. */
export function nightsOf(sleeps: Entry<'sleep'>[]): SleepPeriod[] {
  const pieces = sleeps.filter((sleep) => !sleep.payload.isNap);
  const byMorning = groupBy(pieces, (piece) => sleepDate(piece.payload));
  return inTimeOrder([...byMorning].map(([date, night]) => periodOf(date, night)));
}

export function napsOf(sleeps: Entry<'sleep'>[]): SleepPeriod[] {
  const naps = sleeps.filter((sleep) => sleep.payload.isNap);
  return inTimeOrder(naps.map((nap) => periodOf(nap.date, [nap])));
}

/** When each listed waking, and each break between two pieces, began. */
export function wakingStarts({ pieces }: SleepPeriod): number[] {
  return pieces.flatMap(({ payload }, index) => {
    const listed = payload.nightWakes.map((waking) => instantOf(waking.at));
    const next = pieces[index + 1];
    return next && next.instant > sleepEnd(payload) ? [...listed, sleepEnd(payload)] : listed;
  });
}

function periodOf(date: LocalDate, pieces: Entry<'sleep'>[]): SleepPeriod {
  const last = pieces[pieces.length - 1];
  const totals = pieces.map((piece) => sleepMinutes(piece.payload));
  const isFinished = totals.every((total) => total !== null);
  return {
    id: last.id,
    date,
    instant: sleepEnd(last.payload),
    pieces,
    minutes: isFinished ? sum(totals) : null,
  };
}
