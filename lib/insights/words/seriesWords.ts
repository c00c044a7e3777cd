import type { Locale } from '../../text/locale';
import { counted } from '../../text/phrases';
import { MEASURES, type Measure } from '../measures';
import type { Day, Series } from '../series';
import {
  formatAmount,
  leftOutSentences,
  meanWords,
  MEASURE_WORDS,
  measureLabel,
} from './measureWords';

export const NEVER_RECORDED = 'Not recorded on any of these days.';

export const TODAY_NOTE =
  'Today is still being logged, so it stays out of averages and comparisons.';

export function coverageWords({
  recordedDays,
  days,
}: {
  recordedDays: number;
  days: unknown[];
}): string {
  return `${recordedDays} of ${counted(days.length, 'day')} recorded`;
}

/** The average with its base, then what could not be counted. */
export function seriesSummary(series: Series, locale: Locale): string {
  const { type } = MEASURES[series.measure.kind];
  return [averageSentence(series, locale), ...leftOutSentences(type, series.leftOut)].join(' ');
}

export function whatToLog({ kind }: Measure): string {
  return `Log ${MEASURE_WORDS[kind].toLog} to see it here.`;
}

export function spokenChart(series: Series, locale: Locale): string {
  return `Chart of ${measureLabel(series.measure)}: ${coverageWords(series)}. ${averageSentence(series, locale)}`;
}

function averageSentence({ measure, average, recordedDays }: Series, locale: Locale): string {
  if (recordedDays === 0) return NEVER_RECORDED;
  if (!average) return 'Recorded only today, so there is no average yet.';

  const { figure, unit } = meanWords(measure, average.mean, locale);
  const lead = recordedDays > average.recordedDays ? 'Average before today' : 'Average';
  if (!MEASURES[measure.kind].canBeNoneLogged) {
    return `${lead}: ${figure} ${unit}, on the ${counted(average.recordedDays, 'day')} it was recorded.`;
  }
  const zeros =
    average.noneLoggedDays > 0 ? ` (${average.noneLoggedDays} ${noneLoggedDayWords(measure)})` : '';
  return `${lead}: ${figure} ${unit}, over ${counted(average.recordedDays, 'recorded day')}${zeros}.`;
}

function noneLoggedDayWords({ kind, name }: Measure): string {
  if (kind === 'episodes') return 'with only positive moments';
  if (kind === 'nightWakings') return 'marked “Slept through”';
  return name === null ? 'with only other types' : 'where it was not listed';
}

/** One day's value, or why there is none. */
export function daySentence(measure: Measure, day: Day, locale: Locale): string {
  const leftOut = leftOutSentences(MEASURES[measure.kind].type, day.leftOut);
  return [readingSentence(measure, day, leftOut.length > 0, locale), ...leftOut].join(' ');
}

function readingSentence(
  measure: Measure,
  { reading, answeredBy }: Day,
  isExplained: boolean,
  locale: Locale,
): string {
  switch (reading.state) {
    case 'present': {
      const amount = formatAmount(measure, reading.value, locale);
      if (measure.kind === 'intensity') return `${amount} out of 5.`;
      return measure.kind === 'ingredient' ? `Listed in ${amount}.` : `${amount} logged.`;
    }
    case 'noneLogged':
      return noneLoggedSentence(measure, answeredBy);
    case 'notRecorded':
      return isExplained
        ? 'Not recorded.'
        : `Not recorded. The log has nothing on ${MEASURE_WORDS[measure.kind].basis} that day.`;
  }
}

function noneLoggedSentence({ kind }: Measure, answeredBy: number): string {
  switch (kind) {
    case 'ingredient':
      return `Not listed in ${counted(answeredBy, 'meal')}.`;
    case 'nightWakings':
      return 'None logged: marked “Slept through”.';
    case 'episodes':
      return `None logged, beside ${counted(answeredBy, 'positive moment')}.`;
    default:
      return `Not listed in ${counted(answeredBy, 'entry', 'entries')} for ${MEASURE_WORDS[kind].basis}.`;
  }
}
