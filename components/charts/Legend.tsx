import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { colors } from '../../constants/theme';
import type { State } from '../../lib/insights/reading';
import { AppText } from '../AppText';
import { Dot, Hatching, Ring } from './Marks';

export const STATE_NAMES: Record<State, string> = {
  present: 'Logged',
  noneLogged: 'None logged',
  notRecorded: 'Not recorded',
};

export const STATES: State[] = ['present', 'noneLogged', 'notRecorded'];

export function Legend({ states = STATES }: { states?: State[] }): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {states.map((state) => (
        <View key={state} style={styles.item}>
          <StateMark state={state} size={14} />
          <AppText variant="quiet">{STATE_NAMES[state]}</AppText>
        </View>
      ))}
    </View>
  );
}

export function StateMark({ state, size }: { state: State; size: number }): ReactNode {
  const point = { x: size / 2, y: size / 2, radius: size / 3, color: colors.text };
  return (
    <Svg width={size} height={size}>
      {state === 'present' && <Dot {...point} />}
      {state === 'noneLogged' && <Ring {...point} />}
      {state === 'notRecorded' && <Hatching x={0} y={0} width={size} height={size} />}
    </Svg>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
