import type { Entry, EntryType } from '../entries/entry';
import { entryTitle, formatDose, sleepTotal } from '../entries/entryWords';
import type { Sleep } from '../entries/sleep';
import { groupBy } from '../insights/groupBy';
import { stateOf } from '../insights/reading';
import { NEVER_RECORDED } from '../insights/words/seriesWords';
import type { Locale } from '../text/locale';
import { capitalized, dotted } from '../text/phrases';
import { formatDate, formatDuration, formatTime } from '../time/timeWords';
import { markup, type Markup } from './markup';
import type { Report } from './report';
import { allSupplements } from './supplementTables';

/** A column with no width, in percent, shares what is left. A null cell is printed blank. */
type Column<Row> = {
  title: string;
  width?: number;
  cell: (row: Row, locale: Locale) => string | number | null;
};

const BEHAVIOR_COLUMNS: Column<Entry<'behavior'>>[] = [
  { title: 'Intensity', width: 9, cell: ({ payload }) => payload.intensity },
  { title: 'Context', cell: ({ payload }) => payload.context },
  { title: 'What was tried', cell: ({ payload }) => payload.tried },
  { title: 'Outcome', cell: ({ payload }) => payload.outcome },
];

const SLEEP_COLUMNS: Column<Entry<'sleep'>>[] = [
  {
    title: 'Woke',
    width: 10,
    cell: ({ payload }, locale) => payload.wakeTime && formatTime(payload.wakeTime, locale),
  },
  { title: 'Kind', width: 6, cell: entryTitle },
  { title: 'Total', width: 11, cell: ({ payload }) => sleepTotal(payload) },
  { title: 'Wakings', width: 17, cell: ({ payload }, locale) => wakings(payload, locale) },
  { title: 'Observation', cell: ({ payload }) => payload.observation },
];

const BOWEL_COLUMNS: Column<Entry<'bowel'>>[] = [
  { title: 'Bristol type', width: 12, cell: ({ payload }) => payload.bristol },
  { title: 'Color', width: 9, cell: ({ payload }) => capitalized(payload.color) },
  { title: 'Observations', cell: ({ payload }) => payload.observations },
];

const SUPPLEMENT_COLUMNS: Column<Entry<'supplement'>>[] = [
  {
    title: 'Given',
    cell: ({ payload }, locale) =>
      payload.items.map((item) => `${item.name}, ${formatDose(item, locale)}`).join('\n'),
  },
];

const MEAL_COLUMNS: Column<Entry<'meal'>>[] = [
  { title: 'Meal', width: 20, cell: ({ payload }) => payload.name },
  { title: 'Ingredients', cell: ({ payload }) => payload.ingredients.join(', ') },
];

const ACTIVITY_COLUMNS: Column<Entry<'activity'>>[] = [
  { title: 'Activity', cell: ({ payload }) => payload.name },
  { title: 'Duration', width: 11, cell: ({ payload }) => formatDuration(payload.durationMin) },
  { title: 'Participation', width: 12, cell: ({ payload }) => capitalized(payload.participation) },
  {
    title: 'How it went',
    cell: ({ payload }) => dotted(payload.rating && `${payload.rating} of 5`, payload.howItWent),
  },
];

/** In the order a professional reads them. */
const SECTION_ORDER: EntryType[] = ['behavior', 'sleep', 'bowel', 'supplement', 'meal', 'activity'];

export function entryTables(report: Report): Markup[] {
  return SECTION_ORDER.filter((type) => report.sections.includes(type)).flatMap((type) =>
    tablesOf(report, type),
  );
}

function tablesOf(report: Report, type: EntryType): Markup[] {
  const { log, locale } = report;
  switch (type) {
    case 'behavior':
      return [
        episodesTable(report),
        table('Positive moments', log.positiveMoments, BEHAVIOR_COLUMNS, locale),
      ];
    case 'sleep':
      return [table('Sleep, by the date and time it began', log.sleeps, SLEEP_COLUMNS, locale)];
    case 'bowel':
      return [table('Bowel movements', log.bowelMovements, BOWEL_COLUMNS, locale)];
    case 'supplement':
      return [
        allSupplements(report),
        table('Supplement entries', log.supplements, SUPPLEMENT_COLUMNS, locale),
      ];
    case 'meal':
      return [table('Meals', log.meals, MEAL_COLUMNS, locale)];
    case 'activity':
      return [table('Activities', log.activities, ACTIVITY_COLUMNS, locale)];
  }
}

function table<Row extends Entry>(
  title: string,
  entries: Row[],
  ownColumns: Column<Row>[],
  locale: Locale,
): Markup {
  if (entries.length === 0) {
    return markup`<h2>${title}</h2><p>${NEVER_RECORDED}</p>`;
  }

  const columns: Column<Row>[] = [
    { title: 'Time', width: 10, cell: (entry) => formatTime(entry.occurredAt, locale) },
    ...ownColumns,
    { title: 'Note', cell: (entry) => entry.note },
  ];
  const headings = columns.map(
    (column) =>
      markup`<th style="width: ${column.width ? `${column.width}%` : 'auto'}">${column.title}</th>`,
  );
  const rows = [...groupBy(entries, (entry) => entry.date)].flatMap(([date, dayEntries]) => {
    const day = formatDate(date, 'withWeekday');
    return dayEntries.map(
      (entry) =>
        markup`<tr><td>${day}</td>${columns.map((column) => markup`<td>${column.cell(entry, locale)}</td>`)}</tr>`,
    );
  });
  return markup`<h2>${title}</h2>
    <table><thead><tr><th style="width: 11%">Date</th>${headings}</tr></thead><tbody>${rows}</tbody></table>`;
}

function episodesTable({ log, locale }: Report): Markup {
  const title = 'Challenging episodes';
  const state = stateOf({ present: log.episodes.length, recorded: log.behaviors.length });
  if (state !== 'noneLogged') return table(title, log.episodes, BEHAVIOR_COLUMNS, locale);
  return markup`<h2>${title}</h2><p>None logged. The behavior entries are all positive moments.</p>`;
}

function wakings({ sleptThrough, nightWakes }: Sleep, locale: Locale): string {
  if (sleptThrough) return 'Slept through';
  return nightWakes
    .map(({ at, minutes }) => `${formatTime(at, locale)}, ${formatDuration(minutes)}`)
    .join('\n');
}
