import type { Child } from '../children/child';
import type { Entry, EntryType } from '../entries/entry';
import { formatDose } from '../entries/entryWords';
import { sleepDate } from '../entries/sleep';
import { groupBy } from '../insights/groupBy';
import { buildLog, type Log } from '../insights/log';
import type { Axis } from '../insights/series';
import type { Locale } from '../text/locale';
import { compareNames, nameKey } from '../text/names';
import { datesIn, isInRange, type DateRange, type LocalDate } from '../time/dates';
import type { ReportRequest } from './reportRequest';

/** All that the pages are drawn from. */
export type Report = {
  child: Child;
  range: DateRange;
  sections: EntryType[];
  axis: Axis;
  locale: Locale;
  /** The tables list it, and page 1 reads it with the same code as Insights. */
  log: Log;
};

export type ReportContext = { child: Child; today: LocalDate; locale: Locale };

export function buildReport(
  entries: Entry[],
  { sections, ...range }: ReportRequest,
  { child, today, locale }: ReportContext,
): Report {
  // The night of the first date began the evening before.
  const inRange = entries.filter(
    (entry) =>
      isInRange(entry.date, range) ||
      (entry.type === 'sleep' && isInRange(sleepDate(entry.payload), range)),
  );
  return {
    child,
    range,
    sections,
    axis: { dates: datesIn(range), today },
    locale,
    log: buildLog(inRange),
  };
}

export type SupplementUse = {
  name: string;
  entries: number;
  days: number;
  /** As logged, the most recent first, and never added up. */
  doses: { dose: string; times: number }[];
};

/** The most-logged first. */
export function supplementUses({ log, locale }: Report): SupplementUse[] {
  const newestFirst = log.supplements
    .flatMap((entry) => entry.payload.items.map((item) => ({ entry, item })))
    .reverse();

  return [...groupBy(newestFirst, ({ item }) => nameKey(item.name)).values()]
    .map((uses) => ({
      name: uses[0].item.name,
      entries: new Set(uses.map(({ entry }) => entry.id)).size,
      days: new Set(uses.map(({ entry }) => entry.date)).size,
      doses: [...groupBy(uses, ({ item }) => formatDose(item, locale))].map(([dose, same]) => ({
        dose,
        times: same.length,
      })),
    }))
    .sort(
      (first, second) => second.entries - first.entries || compareNames(first.name, second.name),
    );
}
