import { ENTRY_TYPES, type Entry, type EntryType } from '../entries/entry';
import { compareNames } from '../text/names';
import { datesIn, type DateRange, type LocalDate } from '../time/dates';
import { matchEvents, type EventFilter } from './eventFilters';
import { sightingsOf } from './evidence';
import type { Log } from './log';
import { measure, MEASURE_KINDS, MEASURES, type Measure, type MeasureKind } from './measures';
import { mean, type Tally } from './reading';
import { stretchesOf, type Stretches } from './stretches';
import {
  asSeenByWindows,
  countInAnyWindow,
  countWindows,
  startsBeforeLogging,
  windowBefore,
  type Window,
  type WindowHours,
} from './windows';
import { rowTitle } from './words/reviewWords';

export const REPEATED_LENGTHS = [30, 90, 365] as const;

export type RepeatedQuestion = {
  filter: EventFilter;
  range: DateRange;
  hours: WindowHours;
  today: LocalDate;
};

export type RepeatedRow = {
  measure: Measure;
  windows: Tally;
  /** How often it turns up anyway. Only a measure that can be none logged has it. */
  wholeRange: Tally | null;
  /** Only Night sleep has it. */
  meanMinutes: number | null;
};

export type RepeatedGroup = {
  type: EntryType;
  rows: RepeatedRow[];
  /** Entries in the windows that left a field blank, and so could not answer for a row. */
  blank: number;
};

export type RepeatedEvents = {
  events: Entry[];
  groups: RepeatedGroup[];
  withoutIntensity: number;
  closeAfterAnother: number;
  startBeforeLogging: number;
};

export function reviewRepeatedEvents(
  log: Log,
  { filter, range, hours, today }: RepeatedQuestion,
  loggingStart: number | null,
): RepeatedEvents {
  const { events, withoutIntensity } = matchEvents(log, filter, range);
  const windows = events.map((event) => windowBefore(event, hours));
  const finishedDates = datesIn(range).filter((date) => date < today);
  const stretches = stretchesOf(finishedDates, hours / 24);

  return {
    events,
    groups: ENTRY_TYPES.map((type) => groupOf(log, type, windows, stretches)),
    withoutIntensity,
    closeAfterAnother: windows.filter(
      (window, index) => index > 0 && windows[index - 1].end >= window.start,
    ).length,
    startBeforeLogging: windows.filter((window) => startsBeforeLogging(window, loggingStart))
      .length,
  };
}

function groupOf(
  log: Log,
  type: EntryType,
  windows: Window[],
  stretches: Stretches,
): RepeatedGroup {
  const group: RepeatedGroup = { type, rows: [], blank: 0 };

  for (const kind of rowKindsOf(type)) {
    const { gather, canBeNoneLogged } = MEASURES[kind];
    const evidence = gather(log);
    // Every name of a kind is recorded by the same entries, so these are counted once.
    const recordedWindows = countWindows(asSeenByWindows(log, kind, evidence.recorded), windows);
    const recordedStretches = canBeNoneLogged ? stretches.countWith(evidence.recorded) : null;

    group.blank += countInAnyWindow(evidence.blank, windows);
    for (const { name, sources } of evidence.shown.values()) {
      const present = countWindows(asSeenByWindows(log, kind, sources), windows);
      if (name !== null && present === 0) continue;
      group.rows.push({
        measure: measure(kind, name),
        windows: { present, recorded: recordedWindows, total: windows.length },
        wholeRange:
          recordedStretches === null
            ? null
            : {
                present: stretches.countWith(sources),
                recorded: recordedStretches,
                total: stretches.total,
              },
        meanMinutes: kind === 'nightSleep' ? meanNightBefore(log, windows) : null,
      });
    }
  }

  group.rows.sort(
    (first, second) =>
      second.windows.present - first.windows.present ||
      compareNames(rowTitle(first), rowTitle(second)),
  );
  return group;
}

function rowKindsOf(type: EntryType): MeasureKind[] {
  return MEASURE_KINDS.filter((kind) => MEASURES[kind].type === type && kind !== 'intensity');
}

/** The mean night of each window, averaged over the windows that have one. */
function meanNightBefore(log: Log, windows: Window[]): number | null {
  const { sources: nights, values: minutes } = sightingsOf(MEASURES.nightSleep.gather(log), null);
  const means: number[] = [];
  let first = 0;
  let afterLast = 0;
  for (const window of windows) {
    while (first < nights.length && nights[first].instant < window.start) first++;
    while (afterLast < nights.length && nights[afterLast].instant <= window.end) afterLast++;
    if (afterLast > first) means.push(mean(minutes.slice(first, afterLast)));
  }
  return means.length === 0 ? null : mean(means);
}
