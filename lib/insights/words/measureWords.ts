import type { EntryType } from '../../entries/entry';
import type { Locale } from '../../text/locale';
import { formatAverage, formatNumber } from '../../text/numbers';
import { counted, withoutBlanks } from '../../text/phrases';
import { formatDuration } from '../../time/timeWords';
import { isNightMeasure, MEASURES, type Measure, type MeasureKind } from '../measures';
import type { LeftOut } from '../series';

export const PATTERNS_NOTE =
  'These are patterns, not causes. Bring questions to a qualified professional.';

type Words = {
  label: string;
  /** What a count is a count of. */
  noun: string;
  /** What has to be in the log for the measure to be recorded. */
  basis: string;
  /** Completes "Log …". */
  toLog: string;
};

const BOWEL = { noun: 'bowel movement', basis: 'bowel movements', toLog: 'a bowel movement' };
const SUPPLEMENT = { noun: 'time', basis: 'supplements', toLog: 'a supplement' };
const ACTIVITY = { noun: 'minute', basis: 'activities', toLog: 'an activity' };

export const MEASURE_WORDS: Record<MeasureKind, Words> = {
  meals: { label: 'Meals', noun: 'meal', basis: 'meals', toLog: 'a meal' },
  ingredient: {
    label: 'Ingredient',
    noun: 'meal',
    basis: 'ingredients',
    toLog: 'a meal with its ingredients',
  },
  supplements: { label: 'Supplements', ...SUPPLEMENT },
  namedSupplement: { label: 'Supplement', ...SUPPLEMENT },
  nightSleep: {
    label: 'Night sleep',
    noun: 'minute',
    basis: 'night sleep',
    toLog: 'a night with its wake time',
  },
  nightWakings: {
    label: 'Night wakings',
    noun: 'waking',
    basis: 'wakings',
    toLog: 'a night with its wakings or “Slept through”',
  },
  naps: { label: 'Naps', noun: 'minute', basis: 'naps', toLog: 'a nap with its wake time' },
  episodes: {
    label: 'Challenging episodes',
    noun: 'episode',
    basis: 'behavior',
    toLog: 'an episode or a positive moment',
  },
  intensity: {
    label: 'Episode intensity',
    noun: 'level',
    basis: 'intensity',
    toLog: 'an episode with its intensity',
  },
  positiveMoments: {
    label: 'Positive moments',
    noun: 'positive moment',
    basis: 'positive moments',
    toLog: 'a positive moment',
  },
  activities: { label: 'Activities', ...ACTIVITY },
  namedActivity: { label: 'Activity', ...ACTIVITY },
  bowelMovements: { label: 'Bowel movements', ...BOWEL },
  bristol1to2: { label: 'Bristol 1–2', ...BOWEL, noun: 'type 1–2 movement' },
  bristol3to5: { label: 'Bristol 3–5', ...BOWEL, noun: 'type 3–5 movement' },
  bristol6to7: { label: 'Bristol 6–7', ...BOWEL, noun: 'type 6–7 movement' },
};

export function measureLabel({ kind, name }: Measure): string {
  return name ?? MEASURE_WORDS[kind].label;
}

/** "2 episodes", "9 h 30 min" or, for intensity, "3.5". */
export function formatAmount({ kind }: Measure, value: number, locale: Locale): string {
  switch (MEASURES[kind].unit) {
    case 'count':
      return counted(value, MEASURE_WORDS[kind].noun);
    case 'minutes':
      return formatDuration(value);
    case 'intensity':
      return formatNumber(Number(value.toFixed(2)), locale);
  }
}

export function formatScaleTop({ kind }: Measure, top: number): string {
  return MEASURES[kind].unit === 'minutes' ? formatDuration(top) : String(top);
}

/** A mean in two parts, so that the figure can be set large: "1.2" and "episodes logged a day". */
export function meanWords(
  measure: Measure,
  mean: number,
  locale: Locale,
): { figure: string; unit: string } {
  const { kind } = measure;
  const per = isNightMeasure(measure) ? 'a night' : 'a day';
  switch (MEASURES[kind].unit) {
    case 'count':
      return {
        figure: formatAverage(mean, locale),
        unit: `${MEASURE_WORDS[kind].noun}s ${kind === 'ingredient' ? 'listing it' : 'logged'} ${per}`,
      };
    case 'minutes':
      return {
        figure: mean > 0 && mean < 0.5 ? 'Under 1 min' : formatDuration(mean),
        unit: `logged ${per}`,
      };
    case 'intensity':
      return { figure: formatAverage(mean, locale), unit: 'out of 5' };
  }
}

/** Each type has at most one optional field that a measure reads. */
const BLANK_WORDS: Partial<Record<EntryType, (count: number) => string>> = {
  meal: (count) => `${counted(count, 'meal')} had no ingredients listed.`,
  sleep: (count) => `${counted(count, 'night')} had wakings left blank.`,
  behavior: (count) => `${counted(count, 'episode')} had no intensity.`,
};

export function leftOutSentences(
  type: EntryType,
  { blank = 0, inProgress = 0 }: Partial<LeftOut>,
): string[] {
  return withoutBlanks([
    blank > 0 && BLANK_WORDS[type]?.(blank),
    inProgress > 0 &&
      `${counted(inProgress, 'sleep is', 'sleeps are')} in progress and not counted.`,
  ]);
}
