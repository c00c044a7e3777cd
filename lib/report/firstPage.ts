import { ENTRY_TYPES, type EntryType } from '../entries/entry';
import { TYPE_NAMES } from '../entries/entryWords';
import { coverageOf } from '../insights/coverage';
import { measure, MEASURES, type MeasureKind } from '../insights/measures';
import { recordedValues, sum } from '../insights/reading';
import { buildSeries, type Series } from '../insights/series';
import { measureLabel, PATTERNS_NOTE } from '../insights/words/measureWords';
import { coverageWords, seriesSummary, TODAY_NOTE } from '../insights/words/seriesWords';
import { counted, dotted } from '../text/phrases';
import { formatAge, formatDate } from '../time/timeWords';
import { markup, type Markup } from './markup';
import type { Report } from './report';
import { reportChart } from './reportChart';
import { mostLoggedSupplements } from './supplementTables';

const SUMMED_UP: MeasureKind[] = [
  'episodes',
  'intensity',
  'positiveMoments',
  'nightSleep',
  'nightWakings',
  'naps',
  'bowelMovements',
  'meals',
  'activities',
];
const BRISTOL_BANDS: MeasureKind[] = ['bristol1to2', 'bristol3to5', 'bristol6to7'];
const NOT_INCLUDED = 'Not included';

/** Page 1 stands alone. */
export function firstPage(report: Report): Markup {
  return markup`<section class="first-page">
    ${heading(report)}
    <h2>What was recorded</h2>
    <div class="coverage">${ENTRY_TYPES.map((type) => coverageCell(report, type))}</div>
    <h2>Day by day</h2>
    ${reportChart(report)}
    <h2>Counts and averages</h2>
    <table class="figures">${SUMMED_UP.map((kind) => figureRow(measureLabel(measure(kind)), figures(report, kind)))}</table>
    <h2>Most-logged supplements</h2>
    ${report.sections.includes('supplement') ? mostLoggedSupplements(report) : NOT_INCLUDED}
    <div class="notes">
      <p><b>Blank means not recorded.</b> A gap says nothing about what happened that day.
        A night is dated by its morning. ${report.range.to === report.axis.today && TODAY_NOTE}</p>
      <p>${PATTERNS_NOTE} This is a caregiver’s log, not a medical assessment.</p>
    </div>
  </section>`;
}

function heading({ child, range, axis }: Report): Markup {
  const age = child.birthDate && `Age ${formatAge(child.birthDate, axis.today).toLowerCase()}`;
  const dates = `${formatDate(range.from, 'withYear')} to ${formatDate(range.to, 'withYear')}`;
  return markup`<header>
    <p class="quiet">Daylark care summary, made ${formatDate(axis.today, 'withYear')}</p>
    <h1>${child.name}</h1>
    <p>${dotted(age, dates, counted(axis.dates.length, 'day'))}</p>
  </header>`;
}

function coverageCell({ log, axis, sections }: Report, type: EntryType): Markup {
  const words = sections.includes(type)
    ? coverageWords(coverageOf(log, type, axis.dates))
    : NOT_INCLUDED;
  return markup`<div><b>${TYPE_NAMES[type].many}</b>${words}</div>`;
}

function figureRow(title: string, text: string): Markup {
  return markup`<tr><th>${title}</th><td>${text}</td></tr>`;
}

function figures(report: Report, kind: MeasureKind): string {
  if (!report.sections.includes(MEASURES[kind].type)) return NOT_INCLUDED;

  const series = buildSeries(report.log, measure(kind), report.axis);
  const summary = seriesSummary(series, report.locale);
  if (series.recordedDays === 0 || MEASURES[kind].unit !== 'count') return summary;

  const bands = kind === 'bowelMovements' ? ` (${bristolCounts(report)})` : '';
  return `${totalOf(series)} logged${bands}. ${summary}`;
}

function bristolCounts({ log, axis }: Report): string {
  return BRISTOL_BANDS.map((band) => buildSeries(log, measure(band), axis))
    .map((series) => `${measureLabel(series.measure)}: ${totalOf(series)}`)
    .join(', ');
}

function totalOf({ days }: Series): number {
  return sum(recordedValues(days.map((day) => day.reading)));
}
