import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { useLocale } from '../../hooks/useAppState';
import { chartMarks, linesPath, topOfScale } from '../../lib/insights/chartMarks';
import type { Series } from '../../lib/insights/series';
import { formatScaleTop } from '../../lib/insights/words/measureWords';
import { spokenChart } from '../../lib/insights/words/seriesWords';
import type { LocalDate } from '../../lib/time/dates';
import { formatDate } from '../../lib/time/timeWords';
import { AppText } from '../AppText';
import { AxisLabels } from './AxisLabels';
import { Dot, Hatching, Ring } from './Marks';
import { SECTION_LEFT, useSectionWidth } from './useSectionWidth';

const SCALE_WIDTH = 30;
/** At 90 days a mark is wider than its column, and the outermost would be cut without this. */
const OVERHANG = 2;

type PlotProps = { series: Series; color: string; height: number };
type Props = PlotProps & { touchedDate: LocalDate | null; onTouch: (date: LocalDate) => void };

export function SeriesChart({ touchedDate, onTouch, ...plot }: Props): ReactNode {
  const { series, height } = plot;
  const { days } = series;
  const locale = useLocale();
  const scaleWidth = SCALE_WIDTH * useWindowDimensions().fontScale;
  const plotLeft = scaleWidth + OVERHANG;
  const plotWidth = useSectionWidth() - plotLeft - OVERHANG;
  const column = plotWidth / days.length;
  const touchedIndex = days.findIndex((day) => day.date === touchedDate);

  function touch(screenX: number): void {
    const index = Math.floor((screenX - SECTION_LEFT - plotLeft) / column);
    // A press from a keyboard has no position, and reads out today.
    onTouch((days[Math.max(0, index)] ?? days[days.length - 1]).date);
  }

  return (
    <Pressable
      role="button"
      aria-label={spokenChart(series, locale)}
      accessibilityHint="Reads out one day"
      onPress={({ nativeEvent }) => touch(nativeEvent.pageX)}
    >
      {touchedIndex >= 0 && (
        <View
          style={[
            styles.touched,
            { left: plotLeft + touchedIndex * column, width: column, height },
          ]}
        />
      )}
      <View style={styles.chart}>
        <View style={[styles.scale, { width: scaleWidth }]}>
          <AppText variant="quiet">{formatScaleTop(series.measure, topOfScale(series))}</AppText>
          <AppText variant="quiet">0</AppText>
        </View>
        <Plot {...plot} width={plotWidth} />
      </View>
      <AxisLabels
        indent={scaleWidth}
        labels={[
          formatDate(days[0].date, 'short'),
          formatDate(days[Math.floor(days.length / 2)].date, 'short'),
          'Today',
        ]}
      />
    </Pressable>
  );
}

const Plot = memo(function Plot({
  series,
  color,
  width,
  height,
}: PlotProps & { width: number }): ReactNode {
  const { baseline, radius, dots, rings, lines, gaps } = chartMarks(series, width, height);
  return (
    <Svg width={width + 2 * OVERHANG} height={height}>
      <G transform={`translate(${OVERHANG} 0)`}>
        {gaps.map((gap) => (
          <Hatching key={gap.x} {...gap} />
        ))}
        <Line
          x1={0}
          x2={width}
          y1={baseline}
          y2={baseline}
          stroke={colors.outline}
          strokeWidth={0.5}
        />
        <Path testID="lines" d={linesPath(lines)} stroke={color} strokeWidth={radius / 3} />
        {dots.map((dot) => (
          <Dot key={dot.x} {...dot} radius={radius} color={color} />
        ))}
        {rings.map((ring) => (
          <Ring key={ring.x} {...ring} radius={radius} color={color} />
        ))}
      </G>
    </Svg>
  );
});

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  scale: { justifyContent: 'space-between', marginVertical: -4 },
  touched: { position: 'absolute', backgroundColor: colors.text, opacity: 0.3 },
});
