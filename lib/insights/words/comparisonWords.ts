import type { Locale } from '../../text/locale';
import { capitalized, counted } from '../../text/phrases';
import { ENOUGH_DAYS, type Comparison, type Side } from '../comparison';
import { MEASURES, type Measure } from '../measures';
import { formatAmount, meanWords, MEASURE_WORDS, measureLabel } from './measureWords';

export type SideWords = {
  title: string;
  /** Null when the outcome was never recorded on this side. */
  mean: { figure: string; unit: string } | null;
  base: string;
  hasFewDays: boolean;
};

export type ComparisonWords = {
  title: string;
  /** What the comparison rests on. It comes before the result. */
  basis: string;
  result: { sides: SideWords[] } | { nothingToCompare: string };
  leftOut: string;
};

export function comparisonWords(
  factor: Measure,
  outcome: Measure,
  comparison: Comparison,
  locale: Locale,
): ComparisonWords {
  const { pairing, pairs, bothRecorded, factorNotRecorded } = comparison;
  const unrecorded = `${counted(factorNotRecorded, 'day')} with ${MEASURE_WORDS[factor.kind].basis} not recorded; `;
  const leftOut = `Left out: ${factorNotRecorded > 0 ? unrecorded : ''}today`;
  const result = resultWords(factor, outcome, comparison, locale);

  if (pairing === 'sameDay') {
    const basis = `Both were recorded on ${bothRecorded} of ${pairs} days.`;
    return { title: 'On the same day', basis, result, leftOut: `${leftOut}.` };
  }
  return {
    title: 'On the following night',
    basis: `Each day is paired with the night after it. Both were recorded in ${bothRecorded} of ${pairs} pairs.`,
    result,
    leftOut: `${leftOut}; and yesterday, whose night is dated today.`,
  };
}

function resultWords(
  factor: Measure,
  outcome: Measure,
  comparison: Comparison,
  locale: Locale,
): ComparisonWords['result'] {
  const { splitAt, upper, lower } = comparison;
  if (upper.days === 0 || lower.days === 0) {
    const why = `${measureLabel(factor)}: ${whyOneSided(comparison)} that can be paired.`;
    return {
      nothingToCompare: `Nothing to compare yet. ${why} Log ${MEASURE_WORDS[factor.kind].toLog} on more days.`,
    };
  }
  const [upperTitle, lowerTitle] = sideTitles(factor, splitAt, locale);
  return {
    sides: [
      sideWords(upperTitle, upper, outcome, locale),
      sideWords(lowerTitle, lower, outcome, locale),
    ],
  };
}

function sideTitles(factor: Measure, splitAt: number | null, locale: Locale): [string, string] {
  const label = measureLabel(factor);
  if (splitAt === null) {
    return factor.name === null
      ? [`${label} logged`, `${label}: none logged`]
      : [`${label} listed`, `${label} not listed`];
  }
  // For whole values, "over 2.4" and "over 2" are the same days, and the second is plainer.
  const limit = MEASURES[factor.kind].unit === 'intensity' ? splitAt : Math.floor(splitAt);
  const amount = formatAmount(factor, limit, locale);
  return [`${label}: over ${amount}`, `${label}: ${amount} or under`];
}

function sideWords(title: string, side: Side, outcome: Measure, locale: Locale): SideWords {
  const recordedDays = side.outcome?.recordedDays ?? 0;
  return {
    title,
    mean: side.outcome && meanWords(outcome, side.outcome.mean, locale),
    base: `${capitalized(MEASURE_WORDS[outcome.kind].basis)} recorded on ${recordedDays} of ${counted(side.days, 'day')}.`,
    hasFewDays: recordedDays > 0 && recordedDays < ENOUGH_DAYS,
  };
}

function whyOneSided({ upper, lower, splitAt }: Comparison): string {
  if (upper.days + lower.days === 0) return 'not recorded on any day';
  if (splitAt !== null) return 'the same amount on every recorded day';
  return lower.days === 0 ? 'logged on every recorded day' : 'none logged on any recorded day';
}
