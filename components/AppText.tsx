import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { typography } from '../constants/theme';

type Props = TextProps & { variant?: keyof typeof typography; color?: string };

export function AppText({
  variant = 'body',
  color = typography[variant].color,
  style,
  ...props
}: Props): ReactNode {
  return <Text {...props} style={[typography[variant], { color }, style]} />;
}
