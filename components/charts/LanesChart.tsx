import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { TYPE_LOOKS } from '../../constants/looks';
import { colors } from '../../constants/theme';
import { TYPE_NAMES } from '../../lib/entries/entryWords';
import type { EventReview, Lane } from '../../lib/insights/eventReview';
import type { Window } from '../../lib/insights/windows';
import { laneWords } from '../../lib/insights/words/reviewWords';
import { HOUR } from '../../lib/time/loggedTime';
import { AppText } from '../AppText';
import { AxisLabels } from './AxisLabels';
import { Hatching } from './Marks';
import { useSectionWidth } from './useSectionWidth';

const LABEL_WIDTH = 84;
const LANE_HEIGHT = 22;
const MARK_SIZE = 10;

/** The six types against the hours of a window, so that one snack is not taken for three days. */
export function LanesChart({ review: { lanes, window } }: { review: EventReview }): ReactNode {
  const sectionWidth = useSectionWidth();
  const labelWidth = Math.min(LABEL_WIDTH * useWindowDimensions().fontScale, sectionWidth / 2);
  const hours = (window.end - window.start) / HOUR;
  const spokenLanes = lanes.map((lane) => `${TYPE_NAMES[lane.type].many}: ${laneWords(lane)}.`);
  return (
    <View
      accessible
      role="img"
      aria-label={`The ${hours} hours before. ${spokenLanes.join(' ')}`}
      style={styles.chart}
    >
      {lanes.map((lane) => (
        <View key={lane.type} aria-hidden style={styles.lane}>
          <AppText
            variant="small"
            color={TYPE_LOOKS[lane.type].color}
            style={{ width: labelWidth }}
          >
            {TYPE_NAMES[lane.type].one}
          </AppText>
          <Track lane={lane} window={window} width={sectionWidth - labelWidth} />
        </View>
      ))}
      <AxisLabels indent={labelWidth} labels={[`${hours} h before`, `${hours / 2} h`, 'Event']} />
    </View>
  );
}

function Track({ lane, window, width }: { lane: Lane; window: Window; width: number }): ReactNode {
  function leftOf(instant: number): number {
    const share = (instant - window.start) / (window.end - window.start);
    return Math.min(1, Math.max(0, share)) * (width - MARK_SIZE);
  }

  if (lane.items.length === 0) {
    return (
      <View style={styles.unrecorded}>
        <Svg width={width} height={LANE_HEIGHT} style={styles.behind}>
          <Hatching x={0} y={0} width={width} height={LANE_HEIGHT} />
        </Svg>
        <AppText variant="quiet" style={styles.unrecordedText}>
          {laneWords(lane)}
        </AppText>
      </View>
    );
  }
  return (
    <Svg width={width} height={LANE_HEIGHT}>
      <Rect width={width} height={LANE_HEIGHT} rx={4} fill={colors.row} />
      {lane.items.map(({ entry, end, notCounted }) => {
        // A sleep that is listed but not counted is drawn as a thin line.
        const height = notCounted ? 2 : MARK_SIZE;
        const left = leftOf(entry.instant);
        return (
          <Rect
            key={entry.id}
            x={left}
            y={(LANE_HEIGHT - height) / 2}
            width={leftOf(end) - left + MARK_SIZE}
            height={height}
            rx={height / 2}
            fill={TYPE_LOOKS[lane.type].color}
          />
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 5 },
  lane: { flexDirection: 'row', alignItems: 'center' },
  unrecorded: { flex: 1, minHeight: LANE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  behind: { position: 'absolute' },
  unrecordedText: { paddingHorizontal: 6, backgroundColor: colors.section },
});
