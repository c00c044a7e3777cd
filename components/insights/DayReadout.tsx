import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { useLocale, useToday } from '../../hooks/useAppState';
import { useNavigator } from '../../hooks/useNavigator';
import { isNightMeasure, measureKey } from '../../lib/insights/measures';
import type { Day, Series } from '../../lib/insights/series';
import { measureLabel } from '../../lib/insights/words/measureWords';
import { daySentence } from '../../lib/insights/words/seriesWords';
import { shiftDate, type LocalDate } from '../../lib/time/dates';
import { formatDate, formatDay } from '../../lib/time/timeWords';
import { AppText } from '../AppText';
import { IconButton, LinkButton } from '../Buttons';

type Props = {
  childId: string;
  allSeries: Series[];
  date: LocalDate | null;
  onDate: (date: LocalDate | null) => void;
};

/** The touched day in words. At 90 days a day is three points wide, so it has arrows as well. */
export function DayReadout({ childId, allSeries, date, onDate }: Props): ReactNode {
  const navigator = useNavigator();
  const locale = useLocale();
  const today = useToday();
  const [{ days }] = allSeries;
  const index = days.findIndex((day) => day.date === date);
  if (date === null || index === -1) return null;

  const evening = shiftDate(date, -1);
  const lacksNight = allSeries.some(
    (series) => isNightMeasure(series.measure) && hasNoEntry(series.days[index]),
  );

  return (
    <View style={styles.readout}>
      <View style={styles.header}>
        <AppText variant="button" style={styles.date}>
          {formatDay(date, today)}
        </AppText>
        <IconButton
          icon="chevron-back"
          label="Previous day"
          disabled={index === 0}
          onPress={() => onDate(days[index - 1].date)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next day"
          disabled={index === days.length - 1}
          onPress={() => onDate(days[index + 1].date)}
        />
        <IconButton icon="close" label="Close" onPress={() => onDate(null)} />
      </View>
      <ScrollView aria-live="polite">
        {allSeries.map((series) => (
          <AppText key={measureKey(series.measure)} variant="small">
            {measureLabel(series.measure)}:{' '}
            {daySentence(series.measure, series.days[index], locale)}
          </AppText>
        ))}
      </ScrollView>
      <LinkButton
        label="Open this day’s Timeline"
        onPress={() => navigator.navigate('Day', { date })}
      />
      {lacksNight && (
        // A night is dated by its morning, so the sleep that fills this gap began the day before.
        <LinkButton
          label={`Log the night from ${formatDate(evening, 'short')}`}
          onPress={() =>
            navigator.navigate('Entry', {
              childId,
              type: 'sleep',
              purpose: { kind: 'add', date: evening },
            })
          }
        />
      )}
    </View>
  );
}

function hasNoEntry({ answeredBy, leftOut }: Day): boolean {
  return answeredBy + leftOut.blank + leftOut.inProgress === 0;
}

const styles = StyleSheet.create({
  readout: {
    maxHeight: '45%',
    paddingLeft: sizes.padding + sizes.edge,
    paddingRight: sizes.gap,
    backgroundColor: colors.row,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
});
