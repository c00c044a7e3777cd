import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import type { BarPart } from '../../lib/insights/barParts';
import { Hatching } from './Marks';

const HEIGHT = 14;

type Props = { parts: BarPart[]; width: number; color: string };

/** The three marks as a bar. The sentence beside it says the same, so it is not spoken. */
export function StateBar({ parts, width, color }: Props): ReactNode {
  return (
    <Svg width={width} height={HEIGHT}>
      {parts.map((part) => (
        <Part key={part.x} {...part} color={color} />
      ))}
    </Svg>
  );
}

function Part({ state, x, width, color }: BarPart & { color: string }): ReactNode {
  switch (state) {
    case 'present':
      return <Rect testID="filled" x={x} width={width} height={HEIGHT} rx={3} fill={color} />;
    case 'noneLogged':
      return (
        <Rect
          testID="hollow"
          x={x + 0.75}
          y={0.75}
          width={width - 1.5}
          height={HEIGHT - 1.5}
          rx={3}
          fill="none"
          stroke={color}
          strokeWidth={1.5}
        />
      );
    case 'notRecorded':
      return <Hatching x={x} y={0} width={width} height={HEIGHT} />;
  }
}
