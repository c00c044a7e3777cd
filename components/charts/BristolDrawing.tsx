import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../constants/theme';
import type { BristolType } from '../../lib/entries/entry';

const SHAPES: Record<BristolType, ReactNode> = {
  1: circles([
    [9, 20, 4],
    [21, 11, 4.5],
    [31, 22, 4],
    [43, 12, 4],
    [54, 20, 4.5],
  ]),
  2: circles([
    [11, 17, 7],
    [20, 13, 6],
    [25, 19, 6.5],
    [34, 14, 7],
    [43, 18, 6.5],
    [52, 15, 7],
  ]),
  3: (
    <>
      <Rect x={4} y={9} width={56} height={15} rx={7.5} />
      <Path
        d="M17 8l2 5-2 3M29 25l2-5-2-3M39 8l-2 4 3 4M50 25l-2-6"
        fill="none"
        stroke={colors.row}
        strokeWidth={1.5}
      />
    </>
  ),
  4: (
    <Path
      d="M9 19c9-11 16-3 23-2s15 5 23-3"
      fill="none"
      stroke={colors.bowel}
      strokeWidth={11}
      strokeLinecap="round"
    />
  ),
  5: (
    <>
      <Ellipse cx={13} cy={19} rx={9} ry={6.5} />
      <Ellipse cx={32} cy={12} rx={9} ry={6} />
      <Ellipse cx={50} cy={20} rx={10} ry={6.5} />
    </>
  ),
  6: (
    <Path d="M5 20l4-3-1-5 6 1 3-5 4 4 5-2 1 5 4 3-4 3-1 5-6-2-4 3-3-4zM34 15l4-2 2-5 5 3 5-2 2 5 7 2-4 4 1 5-7-1-4 3-3-4-6-1 1-4z" />
  ),
  7: (
    <Path
      d="M5 11q7-5 13.5 0t13.5 0 13.5 0 13.5 0M5 17q7-5 13.5 0t13.5 0 13.5 0 13.5 0M5 23q7-5 13.5 0t13.5 0 13.5 0 13.5 0"
      fill="none"
      stroke={colors.bowel}
      strokeWidth={2.5}
      strokeLinecap="round"
    />
  ),
};

/** All seven are in one color, so that none looks like the right answer. */
export function BristolDrawing({ type }: { type: BristolType }): ReactNode {
  return (
    <Svg width={64} height={32} aria-hidden>
      <G fill={colors.bowel}>{SHAPES[type]}</G>
    </Svg>
  );
}

function circles(centersAndRadii: [x: number, y: number, radius: number][]): ReactNode {
  return centersAndRadii.map(([x, y, radius]) => <Circle key={x} cx={x} cy={y} r={radius} />);
}
