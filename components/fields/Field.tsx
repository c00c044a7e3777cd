import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactNode,
} from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { ErrorText } from '../Failure';

export type RevealError = (field: View, message: string, attempt: number) => void;

/** How a field with an error asks its form to scroll to it. */
export const RevealErrorContext = createContext<RevealError>(() => undefined);

type Props = { name: string; label?: string; children: ReactNode };

/** A control of the surrounding form, with its label above and its error below. */
export function Field({ name, label, children }: Props): ReactNode {
  const formState = useFormState({ name });
  const { submitCount } = formState;
  const message = useFormContext().getFieldState(name, formState).error?.message;
  const revealError = useContext(RevealErrorContext);
  const view = useRef<View>(null);

  const onAttempt = useEffectEvent((attempt: number) => {
    if (message && view.current) revealError(view.current, message, attempt);
  });
  useEffect(() => onAttempt(submitCount), [submitCount]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      {label && <AppText variant="quiet">{label}</AppText>}
      {children}
      {message && <ErrorText message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
