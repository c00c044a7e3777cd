import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, sizes, typography } from '../constants/theme';
import { AppText } from './AppText';
import { Tappable, type TappableProps } from './Tappable';

export type InputProps = TextInputProps & { label: string; hasError?: boolean };

export function Input({ label, hasError = false, ...props }: InputProps): ReactNode {
  return (
    <View style={styles.labelled}>
      <AppText variant="quiet" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.quiet}
        selectionColor={colors.primary}
        {...props}
        style={[
          styles.box,
          styles.text,
          props.multiline && styles.multiline,
          hasError && styles.invalid,
        ]}
      />
    </View>
  );
}

/** Looks like an input, and opens a picker. */
export function InputButton({
  text,
  isBlank,
  ...props
}: TappableProps & { text: string; isBlank: boolean }): ReactNode {
  return (
    <Tappable {...props} style={styles.box}>
      <AppText color={isBlank ? colors.quiet : colors.text}>{text}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  labelled: { gap: 6 },
  box: {
    minHeight: 46,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.row,
  },
  text: { fontSize: typography.body.fontSize, color: colors.text },
  multiline: { minHeight: 64, maxHeight: 200, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error },
});
