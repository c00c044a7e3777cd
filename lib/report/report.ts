import type { Child } from '../children/child';
import type { Entry, EntryType } from '../entries/entry';
import { sleepDate } from '../entries/sleep';
import { buildLog, type Log } from '../insights/log';
import type { Axis } from '../insights/series';
import type { Locale } from '../text/locale';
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
  const inRange = entries.filter((entry) =>
    isInRange(entry.type === 'sleep' ? sleepDate(entry.payload) : entry.date, range),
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
