import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

type Props = { labels: [start: string, middle: string, end: string]; indent: number };

export function AxisLabels({ labels: [start, middle, end], indent }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.axis, { marginLeft: indent }]}>
      <AppText variant="quiet" style={styles.start}>
        {start}
      </AppText>
      <AppText variant="quiet">{middle}</AppText>
      <AppText variant="quiet" style={styles.end}>
        {end}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', marginTop: 2 },
  start: { flex: 1 },
  end: { flex: 1, textAlign: 'right' },
});
