import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { IconName } from '../constants/looks';
import { colors, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = { icon: IconName; title: string; text: string; children?: ReactNode };

/** Stands in for a screen's content when there is none, and says what to do next. */
export function Notice({ icon, title, text, children }: Props): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.notice}>
      <View style={styles.disc}>
        <Icon icon={icon} color={colors.primary} size={32} />
      </View>
      <AppText role="heading" variant="figure" style={styles.centered}>
        {title}
      </AppText>
      <AppText color={colors.quiet} style={styles.centered}>
        {text}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'center', gap: sizes.gap, padding: 32 },
  disc: { alignSelf: 'center', padding: 20, borderRadius: 40, backgroundColor: colors.section },
  centered: { textAlign: 'center' },
  actions: { marginTop: sizes.gap },
});
