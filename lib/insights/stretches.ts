import type { LocalDate } from '../time/dates';
import type { Source } from './evidence';

/** Every run of a given number of dates in a row. */
export type Stretches = {
  total: number;
  /** How many of the runs hold at least one of the sources. */
  countWith: (sources: Source[]) => number;
};

export function stretchesOf(dates: LocalDate[], length: number): Stretches {
  const total = Math.max(0, dates.length - length + 1);
  const positions = new Map(dates.map((date, position) => [date, position]));

  function countWith(sources: Source[]): number {
    // A run is known by the position of its first date.
    const runs = new Set<number>();
    for (const date of new Set(sources.map((source) => source.date))) {
      const position = positions.get(date);
      if (position === undefined) continue;
      const lastRun = Math.min(position, total - 1);
      for (let run = Math.max(0, position - length + 1); run <= lastRun; run++) runs.add(run);
    }
    return runs.size;
  }

  return { total, countWith };
}
