import { MEASURES } from './measures';
import { recordedValues } from './reading';
import type { Series } from './series';

const HATCH_SPACING = 6;

export type Box = { x: number; y: number; width: number; height: number };
export type Point = { x: number; y: number };

/** Where a series is drawn. The screens and the PDF only choose the colors. */
export type ChartMarks = {
  baseline: number;
  radius: number;
  /** Filled: present. */
  dots: Point[];
  /** Hollow, on the baseline: none logged. */
  rings: Point[];
  /** Each joins two neighboring recorded days, so none crosses a gap. */
  lines: { from: Point; to: Point }[];
  /** Hatched: not recorded. */
  gaps: Box[];
};

export function chartMarks(series: Series, width: number, height: number): ChartMarks {
  const column = width / series.days.length;
  const radius = Math.min(4, Math.max(2.25, column * 0.4));
  const margin = radius + 1;
  const baseline = height - margin;
  const top = topOfScale(series);
  const marks: ChartMarks = { baseline, radius, dots: [], rings: [], lines: [], gaps: [] };

  let previous: Point | null = null;
  series.days.forEach(({ reading }, index) => {
    if (reading.state === 'notRecorded') {
      const continuesGap = index > 0 && previous === null;
      if (continuesGap) marks.gaps[marks.gaps.length - 1].width += column;
      else marks.gaps.push({ x: index * column, y: 0, width: column, height: baseline });
      previous = null;
      return;
    }
    const point = {
      x: (index + 0.5) * column,
      y: baseline - (reading.value / top) * (baseline - margin),
    };
    marks[reading.state === 'present' ? 'dots' : 'rings'].push(point);
    if (previous) marks.lines.push({ from: previous, to: point });
    previous = point;
  });
  return marks;
}

/** The bottom is always 0. */
export function topOfScale({ measure, days }: Series): number {
  const highest = Math.max(1, ...recordedValues(days.map((day) => day.reading)));
  const { unit } = MEASURES[measure.kind];
  if (unit === 'intensity') return 5;
  return unit === 'minutes' ? Math.ceil(highest / 60) * 60 : highest;
}

export function linesPath(lines: ChartMarks['lines']): string {
  return lines.map(({ from, to }) => `M${coordinates(from)}L${coordinates(to)}`).join('');
}

/** Diagonal strokes, cut to each box. */
export function hatchPath(boxes: Box[]): string {
  const strokes: ChartMarks['lines'] = [];
  for (const { x, y, width, height } of boxes) {
    // Along one stroke, x + y is constant.
    const first = Math.ceil((x + y) / HATCH_SPACING) * HATCH_SPACING;
    for (let diagonal = first; diagonal < x + width + y + height; diagonal += HATCH_SPACING) {
      const left = Math.max(x, diagonal - y - height);
      const right = Math.min(x + width, diagonal - y);
      strokes.push({
        from: { x: left, y: diagonal - left },
        to: { x: right, y: diagonal - right },
      });
    }
  }
  return linesPath(strokes);
}

function coordinates({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
