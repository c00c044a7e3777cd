import type { ReactNode } from 'react';
import { colors } from '../constants/theme';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

export function RadioRow({ checked, ...row }: RowProps & { checked: boolean }): ReactNode {
  const mark = checked ? (
    <Icon icon="checkmark-circle" color={colors.primary} size={24} />
  ) : (
    <Icon icon="ellipse-outline" size={24} />
  );
  return <Row {...row} role="radio" aria-checked={checked} trailing={mark} endIcon={null} />;
}
