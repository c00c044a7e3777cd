import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { hatchPath, type Box, type Point } from '../../lib/insights/chartMarks';

type PointProps = Point & { radius: number; color: string };

/** Present. The three marks differ in shape, so none rests on color. */
export function Dot({ x, y, radius, color }: PointProps): ReactNode {
  return <Circle testID="dot" cx={x} cy={y} r={radius} fill={color} />;
}

/** None logged. */
export function Ring({ x, y, radius, color }: PointProps): ReactNode {
  return (
    <Circle
      testID="ring"
      cx={x}
      cy={y}
      r={radius - 0.4}
      fill={colors.section}
      stroke={color}
      strokeWidth={radius / 3}
    />
  );
}

/** Not recorded. */
export function Hatching(box: Box): ReactNode {
  return <Path testID="hatching" d={hatchPath([box])} stroke={colors.outline} strokeWidth={1} />;
}
