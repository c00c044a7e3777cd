import { shiftDate, type LocalDate } from '../time/dates';
import {
  clockOf,
  dateOf,
  HOUR,
  instantOf,
  minutesBetween,
  type LoggedTime,
} from '../time/loggedTime';
import type { Entry, Payloads } from './entry';

export type Sleep = Payloads['sleep'];

export const MAX_SLEEP_HOURS = 18;
/** A sleep on a flight across the date line can end two dates after it began. */
export const MAX_SLEEP_DATE_GAP = 2;
const NAP_LIMIT_MINUTES = 4 * 60;

/** Null while the sleep is in progress. */
export function sleepMinutes({ bedtime, wakeTime, nightWakes }: Sleep): number | null {
  if (wakeTime === null) return null;
  const awake = nightWakes.reduce((sum, waking) => sum + waking.minutes, 0);
  return minutesBetween(bedtime, wakeTime) - awake;
}

/** A sleep in progress is taken to last as long as any sleep may. */
export function sleepEnd({ bedtime, wakeTime }: Sleep): number {
  return wakeTime === null ? instantOf(bedtime) + MAX_SLEEP_HOURS * HOUR : instantOf(wakeTime);
}

export function looksLikeNap(bedtime: LoggedTime, wakeTime: LoggedTime | null): boolean {
  const start = clockOf(bedtime);
  if (wakeTime === null) return start >= '06:00' && start < '18:00';
  return (
    start >= '06:00' && start < '19:00' && minutesBetween(bedtime, wakeTime) < NAP_LIMIT_MINUTES
  );
}

/** A nap belongs to the date it starts on, and a night to the morning. */
export function sleepDate({ bedtime, isNap }: Sleep): LocalDate {
  return isNap || clockOf(bedtime) < '12:00' ? dateOf(bedtime) : shiftDate(dateOf(bedtime), 1);
}

/** The last date that the sleep touches. One in progress cannot have reached past today. */
export function lastDateOfSleep({ bedtime, wakeTime }: Sleep, today: LocalDate): LocalDate {
  if (wakeTime !== null) return dateOf(wakeTime);
  const startHour = Number(clockOf(bedtime).slice(0, 2));
  const passesMidnight = startHour + MAX_SLEEP_HOURS >= 24 && dateOf(bedtime) < today;
  return shiftDate(dateOf(bedtime), passesMidnight ? 1 : 0);
}

/** Sleeps may touch: one can start in the minute that another ends. */
export function sleepsOverlap(first: Entry<'sleep'>, second: Entry<'sleep'>): boolean {
  return first.instant < sleepEnd(second.payload) && second.instant < sleepEnd(first.payload);
}
