import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const SAVE_FAILED = "Couldn't save, try again";

/** An error that is also read aloud when it appears. */
export function Failure({ message }: { message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <ErrorText message={message} />;
}

export function ErrorText({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon icon="alert-circle" color={colors.error} size={18} />
      <AppText role="alert" variant="small" color={colors.error} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
