import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TYPE_LOOKS } from '../../constants/looks';
import { useLocale } from '../../hooks/useAppState';
import { MEASURES } from '../../lib/insights/measures';
import type { Series } from '../../lib/insights/series';
import { measureLabel } from '../../lib/insights/words/measureWords';
import { coverageWords, seriesSummary, whatToLog } from '../../lib/insights/words/seriesWords';
import type { LocalDate } from '../../lib/time/dates';
import { AppText } from '../AppText';
import { IconButton } from '../Buttons';
import { SeriesChart } from '../charts/SeriesChart';
import { Section } from '../Section';

const CHART_HEIGHTS = { Factor: 60, Outcome: 100 };

type Props = {
  series: Series;
  part: keyof typeof CHART_HEIGHTS;
  onChoose: () => void;
  onRemove?: () => void;
  touchedDate: LocalDate | null;
  onTouch: (date: LocalDate) => void;
  children?: ReactNode;
};

export function SeriesSection({
  series,
  part,
  onChoose,
  onRemove,
  children,
  ...touch
}: Props): ReactNode {
  const locale = useLocale();
  const look = TYPE_LOOKS[MEASURES[series.measure.kind].type];
  const title = measureLabel(series.measure);
  return (
    <Section
      {...look}
      title={title}
      aside={
        <View style={styles.aside}>
          <AppText variant="quiet">{coverageWords(series)}</AppText>
          {onRemove && <IconButton icon="close" label={`Remove ${title}`} onPress={onRemove} />}
        </View>
      }
      chooser={{ label: part, onPress: onChoose }}
    >
      {series.recordedDays > 0 ? (
        <>
          <SeriesChart series={series} color={look.color} height={CHART_HEIGHTS[part]} {...touch} />
          <AppText variant="quiet">{seriesSummary(series, locale)}</AppText>
        </>
      ) : (
        <AppText>
          {seriesSummary(series, locale)} {whatToLog(series.measure)}
        </AppText>
      )}
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  aside: { minHeight: 28, flexDirection: 'row', alignItems: 'center' },
});
