import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '../constants/looks';
import { colors, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const TONES = {
  primary: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
    color: colors.onPrimary,
  },
  plain: { backgroundColor: 'transparent', borderColor: colors.outline, color: colors.text },
  destructive: { backgroundColor: 'transparent', borderColor: colors.error, color: colors.error },
};

type Action = { label: string; onPress: () => void };

type ButtonProps = Action & { tone?: keyof typeof TONES; busy?: boolean; disabled?: boolean };

export function Button({
  label,
  onPress,
  tone = 'primary',
  busy = false,
  disabled = false,
}: ButtonProps): ReactNode {
  const { color, ...box } = TONES[tone];
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, box]}
    >
      {busy && <ActivityIndicator color={color} aria-hidden />}
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** `spokenLabel` says what a short label such as "Undo" applies to. */
export function LinkButton({
  label,
  onPress,
  spokenLabel,
}: Action & { spokenLabel?: string }): ReactNode {
  return (
    <Tappable onPress={() => onPress()} aria-label={spokenLabel}>
      <AppText color={colors.primary}>{label}</AppText>
    </Tappable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
}: Action & { icon: IconName; disabled?: boolean }): ReactNode {
  return (
    <Tappable onPress={() => onPress()} aria-label={label} disabled={disabled} style={styles.icon}>
      <Icon icon={icon} color={colors.text} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gap,
    paddingHorizontal: sizes.padding,
    paddingVertical: sizes.gap,
    borderRadius: sizes.radius,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: { alignItems: 'center' },
});
