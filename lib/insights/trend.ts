import { compare, type Comparison } from './comparison';
import type { Log } from './log';
import type { Measure } from './measures';
import { buildSeries, type Axis, type Series } from './series';

export const TREND_LENGTHS = [7, 30, 90] as const;
export const MAX_FACTORS = 4;

/** Trend has one factor, and Multi-factor up to four. */
export type Selection = { factors: Measure[]; outcome: Measure };

export type FactorResult = { series: Series; comparison: Comparison };
export type Trend = { factors: FactorResult[]; outcome: Series };

/** Each factor meets the outcome on its own, so one's gaps never shrink another's days. */
export function buildTrend(log: Log, selection: Selection, axis: Axis): Trend {
  const outcome = buildSeries(log, selection.outcome, axis);
  const factors = selection.factors.map((factor) => {
    const series = buildSeries(log, factor, axis);
    return { series, comparison: compare(series, outcome, axis.today) };
  });
  return { factors, outcome };
}
