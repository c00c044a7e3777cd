import type { LocalDate } from './dates';
import {
  clockOf,
  dateOf,
  instantAt,
  instantOf,
  loggedTimeAt,
  offsetOf,
  type ClockTime,
  type LoggedTime,
} from './loggedTime';

/** A time while it is on a form. The clock is null until the caregiver picks one. */
export type TimeDraft = {
  date: LocalDate;
  clock: ClockTime | null;
  /** The time the field started from, which holds the offset to keep. */
  original: LoggedTime | null;
};

export function draftOfTime(time: LoggedTime): TimeDraft {
  return { date: dateOf(time), clock: clockOf(time), original: time };
}

export function draftOfDate(date: LocalDate, clock: ClockTime | null = null): TimeDraft {
  return { date, clock, original: null };
}

export function resolveDraft({ date, clock, original }: TimeDraft): LoggedTime | null {
  return clock === null ? null : resolveTime(date, clock, original);
}

/**
 * An untouched time stays exactly as it was. A corrected one stays in the zone it was logged in,
 * or fixing a wake time after a flight would add the flight's hours to the night.
 */
export function resolveTime(
  date: LocalDate,
  clock: ClockTime,
  original: LoggedTime | null,
): LoggedTime {
  if (original && date === dateOf(original) && clock === clockOf(original)) return original;
  if (original && isFromAnotherZone(original)) return `${date}T${clock}:00${offsetOf(original)}`;
  return loggedTimeAt(instantAt(date, clock));
}

function isFromAnotherZone(time: LoggedTime): boolean {
  return offsetOf(time) !== offsetOf(loggedTimeAt(instantOf(time)));
}
