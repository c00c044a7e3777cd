import type { LocalDate } from '../time/dates';
import { sightingsOf, type Source } from './evidence';
import { groupBy } from './groupBy';
import type { Log } from './log';
import { MEASURES, type Measure } from './measures';
import {
  averageOf,
  mean,
  recordedValues,
  stateOf,
  sum,
  type Average,
  type Reading,
} from './reading';

/** The dates of a view, oldest first. A PDF's need not reach today. */
export type Axis = { dates: LocalDate[]; today: LocalDate };

/** How many entries could not answer, and why. */
export type LeftOut = { blank: number; inProgress: number };

export type Day = { date: LocalDate; reading: Reading; answeredBy: number; leftOut: LeftOut };

/** One measure on every date of an axis, recorded or not. */
export type Series = {
  measure: Measure;
  days: Day[];
  recordedDays: number;
  /** Today is still being logged, so it is not in the average. */
  average: Average | null;
  leftOut: LeftOut;
};

export function buildSeries(log: Log, measure: Measure, { dates, today }: Axis): Series {
  const days = readDays(log, measure, dates);
  const finishedDays = days.filter((day) => day.date < today);
  return {
    measure,
    days,
    recordedDays: recordedValues(days.map((day) => day.reading)).length,
    average: averageOf(finishedDays.map((day) => day.reading)),
    leftOut: {
      blank: sum(days.map((day) => day.leftOut.blank)),
      inProgress: sum(days.map((day) => day.leftOut.inProgress)),
    },
  };
}

function readDays(log: Log, measure: Measure, dates: LocalDate[]): Day[] {
  const rule = MEASURES[measure.kind];
  const combine = rule.unit === 'intensity' ? mean : sum;
  const evidence = rule.gather(log);
  const { sources, values } = sightingsOf(evidence, measure.name);

  const shown = groupBy(
    sources.map((source, index) => ({ date: source.date, value: values[index] })),
    (sighting) => sighting.date,
  );
  const recordedOn = countByDate(evidence.recorded);
  const blankOn = countByDate(evidence.blank);
  const inProgressOn = countByDate(evidence.inProgress);

  function readingOn(date: LocalDate): Reading {
    const dayValues = (shown.get(date) ?? []).map((sighting) => sighting.value);
    const state = stateOf({ present: dayValues.length, recorded: recordedOn(date) });
    if (state === 'present') return { state, value: combine(dayValues) };
    return state === 'noneLogged' ? { state, value: 0 } : { state };
  }

  return dates.map((date) => ({
    date,
    reading: readingOn(date),
    answeredBy: recordedOn(date),
    leftOut: { blank: blankOn(date), inProgress: inProgressOn(date) },
  }));
}

function countByDate(sources: Source[]): (date: LocalDate) => number {
  const byDate = groupBy(sources, (source) => source.date);
  return (date) => byDate.get(date)?.length ?? 0;
}
