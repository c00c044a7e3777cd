import { chartMarks, hatchPath, linesPath, topOfScale, type Point } from '../insights/chartMarks';
import { measure, MEASURES, type MeasureKind } from '../insights/measures';
import { buildSeries, type Series } from '../insights/series';
import { formatScaleTop, measureLabel } from '../insights/words/measureWords';
import { coverageWords } from '../insights/words/seriesWords';
import type { LocalDate } from '../time/dates';
import { formatDate } from '../time/timeWords';
import { markup, type Markup } from './markup';
import type { Report } from './report';

const CHARTED: MeasureKind[] = ['episodes', 'nightSleep', 'bowelMovements'];
const SCALE_WIDTH = 28;
const PLOT_WIDTH = 560;
const PLOT_HEIGHT = 38;
const ROW_HEIGHT = 56;

export function reportChart(report: Report): Markup {
  const rowsHeight = CHARTED.length * ROW_HEIGHT;
  const rows = CHARTED.map(
    (kind, index) =>
      markup`<g transform="translate(0 ${index * ROW_HEIGHT})">${chartRow(report, kind)}</g>`,
  );
  return markup`<svg viewBox="${-SCALE_WIDTH} 0 ${SCALE_WIDTH + PLOT_WIDTH + 4} ${rowsHeight + 28}">
    ${rows}
    <g transform="translate(0 ${rowsHeight + 6})">${dateLabels(report.axis.dates)}</g>
    <g transform="translate(0 ${rowsHeight + 20})">${legend()}</g>
  </svg>`;
}

function chartRow({ log, axis, sections }: Report, kind: MeasureKind): Markup {
  const title = markup`<text y="10" font-weight="bold">${measureLabel(measure(kind))}</text>`;
  if (!sections.includes(MEASURES[kind].type)) {
    return markup`${title}<text y="30">Not included</text>`;
  }

  const series = buildSeries(log, measure(kind), axis);
  return markup`${title}
    <text x="${PLOT_WIDTH}" y="10" text-anchor="end">${coverageWords(series)}</text>
    <g transform="translate(0 15)">${series.recordedDays > 0 ? plot(series) : markup`<text y="15">Not recorded</text>`}</g>`;
}

function plot(series: Series): Markup {
  const marks = chartMarks(series, PLOT_WIDTH, PLOT_HEIGHT);
  return markup`
    <text x="-5" y="8" text-anchor="end">${formatScaleTop(series.measure, topOfScale(series))}</text>
    <text x="-5" y="${marks.baseline + 3}" text-anchor="end">0</text>
    ${hatching(hatchPath(marks.gaps))}
    <path d="M0 ${marks.baseline}H${PLOT_WIDTH}" stroke="#999" stroke-width="0.5" />
    <path d="${linesPath(marks.lines)}" stroke="#111" stroke-width="0.8" />
    ${marks.dots.map((point) => circle(point, marks.radius, '#111'))}
    ${marks.rings.map((point) => circle(point, marks.radius, '#fff'))}`;
}

/** Paper shows finer marks than a phone does, and a year of them has to fit. */
function circle({ x, y }: Point, radius: number, fill: string): Markup {
  return markup`<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radius - 1}" fill="${fill}" stroke="#111" stroke-width="0.7" />`;
}

function hatching(path: string): Markup {
  return markup`<path d="${path}" stroke="#999" stroke-width="0.6" />`;
}

function dateLabels(dates: LocalDate[]): Markup {
  const middle = Math.floor(dates.length / 2);
  const middleX = ((middle + 0.5) / dates.length) * PLOT_WIDTH;
  return markup`<text>${formatDate(dates[0], 'short')}</text>
    ${dates.length > 2 && markup`<text x="${middleX}" text-anchor="middle">${formatDate(dates[middle], 'short')}</text>`}
    <text x="${PLOT_WIDTH}" text-anchor="end">${formatDate(dates[dates.length - 1], 'short')}</text>`;
}

function legend(): Markup {
  return markup`
    ${circle({ x: 4, y: 0 }, 4, '#111')}<text x="12" y="3">Logged</text>
    ${circle({ x: 64, y: 0 }, 4, '#fff')}<text x="72" y="3">None logged (only positive moments)</text>
    ${hatching(hatchPath([{ x: 240, y: -5, width: 14, height: 10 }]))}<text x="258" y="3">Not recorded</text>`;
}
