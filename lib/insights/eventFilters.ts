import type { Entry } from '../entries/entry';
import { isInRange, type DateRange } from '../time/dates';
import { sightingsOf } from './evidence';
import type { Log } from './log';
import { MEASURES, type MeasureKind } from './measures';

/** The events are the entries that show a measure, with at least this value. */
export type EventFilter = { label: string; kind: MeasureKind; atLeast: number };

export const EVENT_FILTERS: EventFilter[] = [
  { label: 'Challenging, any intensity', kind: 'episodes', atLeast: 1 },
  { label: 'Challenging, intensity 2 or more', kind: 'intensity', atLeast: 2 },
  { label: 'Challenging, intensity 3 or more', kind: 'intensity', atLeast: 3 },
  { label: 'Challenging, intensity 4 or more', kind: 'intensity', atLeast: 4 },
  { label: 'Challenging, intensity 5', kind: 'intensity', atLeast: 5 },
  { label: 'Positive moments', kind: 'positiveMoments', atLeast: 1 },
  { label: 'Bristol 1–2', kind: 'bristol1to2', atLeast: 1 },
  { label: 'Bristol 3–5', kind: 'bristol3to5', atLeast: 1 },
  { label: 'Bristol 6–7', kind: 'bristol6to7', atLeast: 1 },
];

type Matches = {
  /** Oldest first. */
  events: Entry[];
  /** Episodes in the range that an intensity filter could not judge. */
  withoutIntensity: number;
};

export function matchEvents(log: Log, filter: EventFilter, range: DateRange): Matches {
  const evidence = MEASURES[filter.kind].gather(log);
  const { sources, values } = sightingsOf(evidence, null);
  const matching = new Set(
    sources.filter(
      (source, index) => values[index] >= filter.atLeast && isInRange(source.date, range),
    ),
  );
  return {
    events: log.entries.filter((entry) => matching.has(entry)),
    withoutIntensity: evidence.blank.filter((source) => isInRange(source.date, range)).length,
  };
}
