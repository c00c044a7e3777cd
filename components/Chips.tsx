import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { IconName } from '../constants/looks';
import { colors, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  /** A checked chip is filled anyway. */
  filled?: boolean;
  /** Drawn after the label. */
  icon?: IconName;
  iconColor?: string;
  spokenLabel?: string;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  checked,
  filled = checked,
  icon,
  iconColor,
  spokenLabel,
}: ChipProps): ReactNode {
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[styles.chip, filled && styles.filled]}
    >
      <AppText
        color={filled ? colors.onPrimary : colors.text}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
      {icon && <Icon icon={icon} size={16} color={filled ? colors.onPrimary : iconColor} />}
    </Tappable>
  );
}

export function ChipRow(props: ViewProps): ReactNode {
  return <View {...props} style={styles.row} />;
}

export type ChoiceChipsProps<Value> = {
  label: string;
  choices: readonly Value[];
  labelOf: (choice: Value) => string;
  swatchOf?: (choice: Value) => string;
  value: Value | null;
  onChange: (choice: Value) => void;
};

export function ChoiceChips<Value>({
  label,
  choices,
  labelOf,
  swatchOf,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={labelOf(choice)}
          role="radio"
          label={labelOf(choice)}
          icon={swatchOf && 'ellipse'}
          iconColor={swatchOf?.(choice)}
          checked={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: sizes.gap },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: sizes.touch / 2,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1, fontSize: 15 },
});
