import { differenceInMonths, format, parseISO } from 'date-fns';
import type { Locale } from '../text/locale';
import { counted } from '../text/phrases';
import { shiftDate, type LocalDate } from './dates';
import { clockOf, dateOf, type ClockTime, type LoggedTime } from './loggedTime';

const DATE_PATTERNS = {
  weekday: 'EEEE',
  short: 'd MMM',
  withWeekday: 'EEE d MMM',
  withYear: 'd MMM yyyy',
  long: 'EEEE d MMMM',
};

export function formatDate(date: LocalDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** "Today, 7 Jan", "Mon 4 Jan" or, in another year, "Wed 30 Dec 2026". */
export function formatDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return `Today, ${formatDate(date, 'short')}`;
  if (date === shiftDate(today, -1)) return `Yesterday, ${formatDate(date, 'short')}`;
  const day = formatDate(date, 'withWeekday');
  const year = date.slice(0, 4);
  return today.startsWith(year) ? day : `${day} ${year}`;
}

export function formatClock(clock: ClockTime, locale: Locale): string {
  if (locale.uses24HourClock) return clock;
  const hour = Number(clock.slice(0, 2));
  return `${hour % 12 || 12}:${clock.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTime(time: LoggedTime, locale: Locale): string {
  return formatClock(clockOf(time), locale);
}

export function formatDayAndTime(time: LoggedTime, today: LocalDate, locale: Locale): string {
  return `${formatDay(dateOf(time), today)}, ${formatTime(time, locale)}`;
}

export function formatDuration(totalMinutes: number): string {
  const rounded = Math.round(totalMinutes);
  const hours = Math.floor(rounded / 60);
  const minutes = rounded % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatAge(birthDate: LocalDate, today: LocalDate): string {
  const months = differenceInMonths(parseISO(today), parseISO(birthDate));
  if (months < 1) return 'Under 1 month';
  if (months < 24) return counted(months, 'month');
  const years = counted(Math.floor(months / 12), 'year');
  return months % 12 === 0 ? years : `${years} ${counted(months % 12, 'month')}`;
}
