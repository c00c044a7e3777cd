import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { IconName } from '../constants/looks';
import { colors } from '../constants/theme';

type Props = { icon: IconName; color?: string; size?: number };

/** Decoration only: whatever it stands beside carries the spoken name. */
export function Icon({ icon, color = colors.quiet, size = 20 }: Props): ReactNode {
  return <Ionicons name={icon} color={color} size={size} aria-hidden />;
}
