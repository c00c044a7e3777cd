import type { LocalDate } from '../time/dates';
import { isNightMeasure, MEASURES } from './measures';
import { averageOf, mean, recordedValues, type Average, type Reading } from './reading';
import type { Series } from './series';

/** Keeps a day whose intensity equals the mean from landing over it by a rounding error. */
const ROUNDING_ERROR = 1e-9;

/** An average of fewer days than this is marked "Few days". */
export const ENOUGH_DAYS = 5;

export type Side = { days: number; outcome: Average | null };

export type Comparison = {
  pairing: 'sameDay' | 'followingNight';
  pairs: number;
  bothRecorded: number;
  /** These days join neither side and are never given an average. */
  factorNotRecorded: number;
  /** The factor's mean where days are split at it; null where they are split by presence. */
  splitAt: number | null;
  /** Days when the factor was present, or over its mean. */
  upper: Side;
  /** Days when none was logged, or it was at or under its mean. */
  lower: Side;
};

type Pair = { factor: Reading; outcome: Reading };
type RecordedPair = { factorValue: number; outcome: Reading };

export function compare(factor: Series, outcome: Series, today: LocalDate): Comparison {
  const pairing = isNightMeasure(outcome.measure) ? 'followingNight' : 'sameDay';
  const pairs = pairDays(factor, outcome, pairing === 'followingNight' ? 1 : 0, today);
  const recorded = pairs.flatMap((pair): RecordedPair[] =>
    pair.factor.state === 'notRecorded'
      ? []
      : [{ factorValue: pair.factor.value, outcome: pair.outcome }],
  );

  const splitsAtMean = !MEASURES[factor.measure.kind].canBeNoneLogged && recorded.length > 0;
  const splitAt = splitsAtMean ? mean(recorded.map((pair) => pair.factorValue)) : null;
  const threshold = (splitAt ?? 0) + ROUNDING_ERROR;

  return {
    pairing,
    pairs: pairs.length,
    bothRecorded: recordedValues(recorded.map((pair) => pair.outcome)).length,
    factorNotRecorded: pairs.length - recorded.length,
    splitAt,
    upper: sideOf(recorded.filter((pair) => pair.factorValue > threshold)),
    lower: sideOf(recorded.filter((pair) => pair.factorValue <= threshold)),
  };
}

/** Both dates of a pair lie on the axis and before today. */
function pairDays(factor: Series, outcome: Series, daysLater: number, today: LocalDate): Pair[] {
  return outcome.days
    .slice(daysLater)
    .filter((day) => day.date < today)
    .map((day, index) => ({ factor: factor.days[index].reading, outcome: day.reading }));
}

function sideOf(pairs: RecordedPair[]): Side {
  return { days: pairs.length, outcome: averageOf(pairs.map((pair) => pair.outcome)) };
}
