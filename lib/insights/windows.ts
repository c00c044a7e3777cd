import { inTimeOrder, type Entry } from '../entries/entry';
import { shiftDate, type DateRange } from '../time/dates';
import { HOUR } from '../time/loggedTime';
import type { Source } from './evidence';
import type { Log } from './log';
import type { MeasureKind } from './measures';
import { wakingStarts } from './sleepPeriods';

export const WINDOW_HOURS = [24, 48, 72] as const;
export type WindowHours = (typeof WINDOW_HOURS)[number];

/** The hours up to an event's minute. Both ends are included, and the event itself is not. */
export type Window = { start: number; end: number; eventId: string };

export function windowBefore(event: Entry, hours: WindowHours): Window {
  return { start: event.instant - hours * HOUR, end: event.instant, eventId: event.id };
}

export function isInWindow(source: Source, window: Window): boolean {
  return (
    source.instant >= window.start && source.instant <= window.end && source.id !== window.eventId
  );
}

export function startsBeforeLogging(window: Window, loggingStart: number | null): boolean {
  return loggingStart === null || window.start < loggingStart;
}

/**
 * The dates to read for events in a range. A night counts whole, so its pieces are needed on
 * either side of a window, and an entry logged in another zone can carry a date one further off.
 */
export function datesBehindWindows({ from, to }: DateRange, hours: WindowHours): DateRange {
  return { from: shiftDate(from, -hours / 24 - 3), to: shiftDate(to, 2) };
}

/**
 * How many of the windows hold at least one source. Both lists are in time order, and the events
 * are of one kind, so that either all of them are among the sources or none is.
 */
export function countWindows(sources: Source[], windows: Window[]): number {
  const total = windows.length;
  let count = 0;
  // Every window before this one has been counted or ruled out.
  let next = 0;
  sources.forEach(({ id, instant }, index) => {
    while (next < total && windows[next].end < instant) next++;
    const first = next;
    while (next < total && windows[next].start <= instant) next++;
    count += next - first;

    // An event is not in its own window, but another entry of the same minute is.
    const isAloneInOwnWindow =
      windows[first]?.eventId === id && sources[index + 1]?.instant !== instant;
    if (isAloneInOwnWindow) count--;
  });
  return count;
}

/** How many of the sources lie in at least one window. Both lists are in time order. */
export function countInAnyWindow(sources: Source[], windows: Window[]): number {
  let count = 0;
  let next = 0;
  for (const source of sources) {
    while (next < windows.length && windows[next].end < source.instant) next++;
    if (next < windows.length && isInWindow(source, windows[next])) count++;
  }
  return count;
}

/**
 * A measure's sources as a window sees them. Only Night wakings differs: a night counts when it
 * ends, but a 03:00 episode must also see the waking that began at 02:50.
 */
export function asSeenByWindows(log: Log, kind: MeasureKind, sources: Source[]): Source[] {
  if (kind !== 'nightWakings') return sources;
  const wakings = log.nights
    .filter((night) => night.minutes !== null)
    .flatMap((night) =>
      wakingStarts(night).map((instant) => ({ id: 'waking', date: night.date, instant })),
    );
  return inTimeOrder([...sources, ...wakings]);
}
