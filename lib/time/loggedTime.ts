import { format, parseISO } from 'date-fns';
import type { LocalDate } from './dates';

/** A time to the minute, with the offset it was logged in: 2026-10-31T21:00:00-04:00. */
export type LoggedTime = string;

/** HH:mm, on the 24-hour clock. */
export type ClockTime = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function loggedTimeAt(instant: number): LoggedTime {
  return format(instant, "yyyy-MM-dd'T'HH:mm':00'xxx");
}

/** The moment at which the phone's clock shows that date and time. */
export function instantAt(date: LocalDate, clock: ClockTime): number {
  return parseISO(`${date}T${clock}`).getTime();
}

export function instantOf(time: LoggedTime): number {
  return Date.parse(time);
}

// The parts are read from the stored digits, because Date would move them into the phone's zone.
export function dateOf(time: LoggedTime): LocalDate {
  return time.slice(0, 10);
}

export function clockOf(time: LoggedTime): ClockTime {
  return time.slice(11, 16);
}

export function offsetOf(time: LoggedTime): string {
  return time.slice(19);
}

export function minutesBetween(start: LoggedTime, end: LoggedTime): number {
  return (instantOf(end) - instantOf(start)) / MINUTE;
}
