import { ENTRY_TYPES, type Entry, type EntryType } from '../entries/entry';
import { sleepEnd } from '../entries/sleep';
import { sightingsOf } from './evidence';
import type { Log } from './log';
import { MEASURES } from './measures';
import { stateOf, type State } from './reading';
import type { SleepPeriod } from './sleepPeriods';
import {
  asSeenByWindows,
  countWindows,
  isInWindow,
  startsBeforeLogging,
  windowBefore,
  type Window,
  type WindowHours,
} from './windows';

export type ReviewItem = {
  entry: Entry;
  /** When a sleep ended. For any other entry, its one instant. */
  end: number;
  /** Why a sleep that overlaps the window is listed but not counted. */
  notCounted: 'inProgress' | 'endedAfter' | null;
};

/** Its items are nearest to the event first. With none, the type is not recorded. */
export type Lane = { type: EntryType; items: ReviewItem[] };

export type EventReview = {
  event: Entry;
  window: Window;
  lanes: Lane[];
  nightWakings: State;
  startsBeforeLogging: boolean;
};

export function reviewEvent(
  log: Log,
  event: Entry,
  hours: WindowHours,
  loggingStart: number | null,
): EventReview {
  const window = windowBefore(event, hours);
  const sleeps = [...log.nights, ...log.naps].flatMap((period) => sleepItems(period, window));
  const others = log.entries
    .filter((entry) => entry.type !== 'sleep' && isInWindow(entry, window))
    .map((entry): ReviewItem => ({ entry, end: entry.instant, notCounted: null }));
  const items = [...sleeps, ...others].sort(
    (first, second) => second.entry.instant - first.entry.instant,
  );

  return {
    event,
    window,
    lanes: ENTRY_TYPES.map((type) => ({
      type,
      items: items.filter((item) => item.entry.type === type),
    })),
    nightWakings: readNightWakings(log, window),
    startsBeforeLogging: startsBeforeLogging(window, loggingStart),
  };
}

function sleepItems(period: SleepPeriod, window: Window): ReviewItem[] {
  const isFinished = period.minutes !== null;
  const pieces = period.pieces
    .filter((piece) => piece.id !== window.eventId)
    .map((piece): ReviewItem => ({ entry: piece, end: sleepEnd(piece.payload), notCounted: null }));
  if (isFinished && isInWindow(period, window)) return pieces;

  return pieces
    .filter((piece) => piece.entry.instant <= window.end && piece.end >= window.start)
    .map((piece) => ({ ...piece, notCounted: isFinished ? 'endedAfter' : 'inProgress' }));
}

function readNightWakings(log: Log, window: Window): State {
  const evidence = MEASURES.nightWakings.gather(log);
  const shown = asSeenByWindows(log, 'nightWakings', sightingsOf(evidence, null).sources);
  const recorded = asSeenByWindows(log, 'nightWakings', evidence.recorded);
  return stateOf({
    present: countWindows(shown, [window]),
    recorded: countWindows(recorded, [window]),
  });
}
