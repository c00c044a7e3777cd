import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { PATTERNS_NOTE } from '../../lib/insights/words/measureWords';
import { AppText } from '../AppText';
import { LinkButton } from '../Buttons';
import { Icon } from '../Icon';

/** Every Insights view ends with this. */
export function PatternsNote({ lead }: { lead?: string }): ReactNode {
  const navigator = useNavigator();
  return (
    <View style={styles.note}>
      <Icon icon="information-circle-outline" size={18} />
      <View style={styles.text}>
        {lead && <AppText variant="quiet">{lead}</AppText>}
        <AppText variant="quiet">{PATTERNS_NOTE}</AppText>
        <LinkButton label="How to read this" onPress={() => navigator.navigate('HowToRead')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: sizes.gap,
    paddingHorizontal: sizes.padding + sizes.edge,
    paddingTop: sizes.gap,
  },
  text: { flex: 1 },
});
