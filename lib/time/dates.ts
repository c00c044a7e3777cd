import { addDays, eachDayOfInterval, formatISO, getDay, parseISO } from 'date-fns';

/** A calendar date with no zone, as YYYY-MM-DD. These sort and compare as text. */
export type LocalDate = string;

/** Both ends are included. */
export type DateRange = { from: LocalDate; to: LocalDate };

/** The date on the phone's calendar at that moment. */
export function dateAt(moment: number | Date): LocalDate {
  return formatISO(moment, { representation: 'date' });
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return dateAt(addDays(parseISO(date), days));
}

export function lastDays(count: number, today: LocalDate): DateRange {
  return { from: shiftDate(today, 1 - count), to: today };
}

export function datesIn({ from, to }: DateRange): LocalDate[] {
  return eachDayOfInterval({ start: parseISO(from), end: parseISO(to) }).map(dateAt);
}

export function isInRange(date: LocalDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/** Sunday is 0. */
export function weekdayOf(date: LocalDate): number {
  return getDay(parseISO(date));
}
