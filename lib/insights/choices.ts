import { compareNames } from '../text/names';
import { ENOUGH_DAYS } from './comparison';
import type { Source } from './evidence';
import type { Log } from './log';
import {
  canCompare,
  measure,
  MEASURE_KINDS,
  measureKey,
  MEASURES,
  type Measure,
  type MeasureKind,
} from './measures';
import type { Axis } from './series';
import type { Selection } from './trend';

/** A measure on offer in the pickers, with how many of the axis's days speak of it. */
export type Choice = { measure: Measure; presentDays: number; recordedDays: number };

/** In order of preference, among those that are recorded on enough days. */
const OUTCOMES_TO_OPEN_ON: MeasureKind[] = [
  'episodes',
  'nightSleep',
  'bowelMovements',
  'positiveMoments',
];

/** Every unnamed measure, and each of the child's own names that turns up on the axis. */
export function listChoices(log: Log, { dates }: Axis): Choice[] {
  const axisDates = new Set(dates);

  function countDates(sources: Source[]): number {
    const sourceDates = new Set(sources.map((source) => source.date));
    return [...sourceDates].filter((date) => axisDates.has(date)).length;
  }

  return MEASURE_KINDS.flatMap((kind) => {
    const evidence = MEASURES[kind].gather(log);
    const recordedDays = countDates(evidence.recorded);
    return [...evidence.shown.values()]
      .map(({ name, sources }) => ({
        measure: measure(kind, name),
        presentDays: countDates(sources),
        recordedDays,
      }))
      .filter((choice) => choice.measure.name === null || choice.presentDays > 0)
      .sort((first, second) => compareNames(first.measure.name ?? '', second.measure.name ?? ''));
  });
}

/**
 * What a view opens on. Factors are picked for having days on both sides, and never for how the
 * outcome differs between them: the app must not hunt for a pattern and lead with it.
 */
export function openingSelection(choices: Choice[], factorCount: number): Selection {
  const [fullest] = OUTCOMES_TO_OPEN_ON.flatMap((kind) =>
    choices.filter((choice) => choice.measure.kind === kind && choice.presentDays > 0),
  ).sort((first, second) => daysUpToEnough(second) - daysUpToEnough(first));
  const outcome = fullest?.measure ?? measure('episodes');
  return { factors: fullestFactors(choices, outcome).slice(0, factorCount), outcome };
}

/** Drops the factors that cannot be compared with the new outcome, but always leaves one. */
export function withOutcome(selection: Selection, outcome: Measure, choices: Choice[]): Selection {
  const kept = selection.factors.filter((factor) => canCompare(factor, outcome));
  return {
    factors: kept.length > 0 ? kept : fullestFactors(choices, outcome).slice(0, 1),
    outcome,
  };
}

/** Replaces the factor in that place, adds one past the end, or with null removes it. */
export function withFactor(
  { factors, outcome }: Selection,
  place: number,
  factor: Measure | null,
): Selection {
  const changed = [...factors.slice(0, place), factor, ...factors.slice(place + 1)];
  return { factors: changed.filter((each) => each !== null), outcome };
}

/** What can go in a factor's place: comparable with the outcome, and not shown already. */
export function factorChoices(choices: Choice[], selection: Selection, place: number): Choice[] {
  const takenKeys = withFactor(selection, place, null).factors.map(measureKey);
  return choices.filter(
    (choice) =>
      canCompare(choice.measure, selection.outcome) &&
      !takenKeys.includes(measureKey(choice.measure)),
  );
}

function fullestFactors(choices: Choice[], outcome: Measure): Measure[] {
  return choices
    .filter((choice) => canCompare(choice.measure, outcome))
    .sort(
      (first, second) =>
        smallerSide(second) - smallerSide(first) || second.recordedDays - first.recordedDays,
    )
    .map((choice) => choice.measure);
}

function smallerSide({ presentDays, recordedDays }: Choice): number {
  return Math.min(presentDays, recordedDays - presentDays);
}

function daysUpToEnough({ recordedDays }: Choice): number {
  return Math.min(recordedDays, ENOUGH_DAYS);
}
