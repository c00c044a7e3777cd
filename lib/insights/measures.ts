import type { EntryType } from '../entries/entry';
import { nameKey } from '../text/names';
import { ask, askByName, type Answer, type Evidence } from './evidence';
import type { Log } from './log';
import { wakingStarts, type SleepPeriod } from './sleepPeriods';

type Rule = {
  /** The only type of entry that can answer it. */
  type: EntryType;
  /** Counts and minutes are added up over a day. Intensities are averaged. */
  unit: 'count' | 'minutes' | 'intensity';
  canBeNoneLogged: boolean;
  isOutcome: boolean;
  gather: (log: Log) => Evidence;
};

/** The table of measures, in the order of the one in docs/not-recorded.md. */
export const MEASURES = {
  meals: {
    type: 'meal',
    unit: 'count',
    canBeNoneLogged: false,
    isOutcome: false,
    gather: (log) => ask(log.meals, () => 1),
  },
  ingredient: {
    type: 'meal',
    unit: 'count',
    canBeNoneLogged: true,
    isOutcome: false,
    gather: (log) =>
      askByName(
        log.meals,
        (meal) => meal.payload.ingredients,
        () => 1,
      ),
  },
  supplements: {
    type: 'supplement',
    unit: 'count',
    canBeNoneLogged: false,
    isOutcome: false,
    gather: (log) => ask(log.supplements, () => 1),
  },
  namedSupplement: {
    type: 'supplement',
    unit: 'count',
    canBeNoneLogged: true,
    isOutcome: false,
    gather: (log) =>
      askByName(
        log.supplements,
        (entry) => entry.payload.items.map((item) => item.name),
        () => 1,
      ),
  },
  nightSleep: {
    type: 'sleep',
    unit: 'minutes',
    canBeNoneLogged: false,
    isOutcome: true,
    gather: (log) => ask(log.nights, (night) => night.minutes ?? 'inProgress'),
  },
  nightWakings: {
    type: 'sleep',
    unit: 'count',
    canBeNoneLogged: true,
    isOutcome: true,
    gather: (log) => ask(log.nights, countWakings),
  },
  naps: {
    type: 'sleep',
    unit: 'minutes',
    canBeNoneLogged: false,
    isOutcome: false,
    gather: (log) => ask(log.naps, (nap) => nap.minutes ?? 'inProgress'),
  },
  episodes: {
    type: 'behavior',
    unit: 'count',
    canBeNoneLogged: true,
    isOutcome: true,
    gather: (log) =>
      ask(log.behaviors, ({ payload }) => (payload.kind === 'challenging' ? 1 : 'none')),
  },
  intensity: {
    type: 'behavior',
    unit: 'intensity',
    canBeNoneLogged: false,
    isOutcome: true,
    gather: (log) => ask(log.episodes, (episode) => episode.payload.intensity ?? 'blank'),
  },
  positiveMoments: {
    type: 'behavior',
    unit: 'count',
    canBeNoneLogged: false,
    isOutcome: true,
    gather: (log) => ask(log.positiveMoments, () => 1),
  },
  activities: {
    type: 'activity',
    unit: 'minutes',
    canBeNoneLogged: false,
    isOutcome: false,
    gather: (log) => ask(log.activities, (activity) => activity.payload.durationMin),
  },
  namedActivity: {
    type: 'activity',
    unit: 'minutes',
    canBeNoneLogged: true,
    isOutcome: false,
    gather: (log) =>
      askByName(
        log.activities,
        (activity) => [activity.payload.name],
        (activity) => activity.payload.durationMin,
      ),
  },
  bowelMovements: {
    type: 'bowel',
    unit: 'count',
    canBeNoneLogged: false,
    isOutcome: true,
    gather: (log) => ask(log.bowelMovements, () => 1),
  },
  bristol1to2: bristolBand(1, 2),
  bristol3to5: bristolBand(3, 5),
  bristol6to7: bristolBand(6, 7),
} satisfies Record<string, Rule>;

export type MeasureKind = keyof typeof MEASURES;

export const MEASURE_KINDS = Object.keys(MEASURES) as MeasureKind[];

/** The name is null for all but an ingredient, a named supplement and a named activity. */
export type Measure = { kind: MeasureKind; name: string | null };

export function measure(kind: MeasureKind, name: string | null = null): Measure {
  return { kind, name };
}

export function measureKey({ kind, name }: Measure): string {
  return name === null ? kind : `${kind}:${nameKey(name)}`;
}

export function isNightMeasure({ kind }: Measure): boolean {
  return kind === 'nightSleep' || kind === 'nightWakings';
}

/** Two measures of one type are related by the way they are logged. Naps and nights are not. */
export function canCompare(factor: Measure, outcome: Measure): boolean {
  if (factor.kind === 'naps' && isNightMeasure(outcome)) return true;
  return MEASURES[factor.kind].type !== MEASURES[outcome.kind].type;
}

function countWakings(night: SleepPeriod): Answer {
  if (night.minutes === null) return 'inProgress';
  const count = wakingStarts(night).length;
  if (count > 0) return count;
  return night.pieces.every((piece) => piece.payload.sleptThrough) ? 'none' : 'blank';
}

/** Bristol types are counted in bands and never averaged: a 1 and a 7 are not two 4s. */
function bristolBand(lowest: number, highest: number): Rule {
  return {
    type: 'bowel',
    unit: 'count',
    canBeNoneLogged: true,
    isOutcome: true,
    gather: (log) =>
      ask(log.bowelMovements, ({ payload }) =>
        payload.bristol >= lowest && payload.bristol <= highest ? 1 : 'none',
      ),
  };
}
