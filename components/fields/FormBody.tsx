import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes } from '../../constants/theme';
import { Button } from '../Buttons';
import { Failure, SAVE_FAILED } from '../Failure';
import { RevealErrorContext } from './Field';

export type FormBodyProps<Draft extends FieldValues, Checked> = {
  form: UseFormReturn<Draft, unknown, Checked>;
  submitLabel: string;
  busyLabel?: string;
  onSubmit: (checked: Checked) => Promise<void>;
  /** Returns what to show in place of "Couldn't save", if anything. */
  explainFailure?: (error: Error) => ReactNode;
  children: ReactNode;
};

/** The fields of a form, with its button held above the keyboard. */
export function FormBody<Draft extends FieldValues, Checked>(
  props: FormBodyProps<Draft, Checked>,
): ReactNode {
  const { form, submitLabel, busyLabel = submitLabel, onSubmit, explainFailure, children } = props;
  const insets = useSafeAreaInsets();
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const fields = useRef<View>(null);
  const revealedAttempt = useRef(0);
  const isSubmitting = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const submission = useMutation({ mutationFn: onSubmit });

  // A ref, because a second press can land before the button has been drawn as busy.
  async function submit(): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    submission.reset();
    // A failure is shown from `submission.error`.
    await form.handleSubmit((checked) => submission.mutateAsync(checked).catch(() => undefined))();
    isSubmitting.current = false;
  }

  // Fields report from the top down, so the first to report in each attempt is the one to show.
  function revealError(field: View, message: string, attempt: number): void {
    if (revealedAttempt.current === attempt || !fields.current) return;
    revealedAttempt.current = attempt;
    AccessibilityInfo.announceForAccessibility(message);
    field.measureLayout(fields.current, (_, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - sizes.touch), animated: false }),
    );
  }

  return (
    <FormProvider {...form}>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={footerHeight + sizes.touch}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={fields} collapsable={false} style={styles.fields}>
          <RevealErrorContext value={revealError}>{children}</RevealErrorContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={styles.footer}
      >
        {submission.error &&
          (explainFailure?.(submission.error) || <Failure message={SAVE_FAILED} />)}
        <Button
          label={submission.isPending ? busyLabel : submitLabel}
          busy={submission.isPending}
          onPress={submit}
        />
      </KeyboardStickyView>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: sizes.gap },
  footer: {
    gap: sizes.gap,
    paddingHorizontal: sizes.padding,
    paddingVertical: 12,
    backgroundColor: colors.background,
  },
});
