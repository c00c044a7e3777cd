import type { EntryType } from '../entries/entry';
import type { LocalDate } from '../time/dates';
import type { Log } from './log';
import { MEASURES, type MeasureKind } from './measures';

/** A type is recorded on a date when one of these is. Its other measures add no dates. */
const WIDEST_MEASURES: Record<EntryType, MeasureKind[]> = {
  meal: ['meals'],
  supplement: ['supplements'],
  sleep: ['nightSleep', 'naps'],
  behavior: ['episodes'],
  activity: ['activities'],
  bowel: ['bowelMovements'],
};

export type Coverage = { type: EntryType; days: boolean[]; recordedDays: number };

export function coverageOf(log: Log, type: EntryType, dates: LocalDate[]): Coverage {
  const sources = WIDEST_MEASURES[type].flatMap((kind) => MEASURES[kind].gather(log).recorded);
  const recordedDates = new Set(sources.map((source) => source.date));
  const days = dates.map((date) => recordedDates.has(date));
  return { type, days, recordedDays: days.filter(Boolean).length };
}
