import type { ReactNode } from 'react';
import { TYPE_LOOKS } from '../../constants/looks';
import { useLocale } from '../../hooks/useAppState';
import { MEASURES } from '../../lib/insights/measures';
import type { Series } from '../../lib/insights/series';
import { measureLabel } from '../../lib/insights/words/measureWords';
import { coverageWords, seriesSummary, whatToLog } from '../../lib/insights/words/seriesWords';
import type { LocalDate } from '../../lib/time/dates';
import { AppText } from '../AppText';
import { SeriesChart } from '../charts/SeriesChart';
import { Section } from '../Section';

const CHART_HEIGHTS = { Factor: 60, Outcome: 100 };

type Props = {
  series: Series;
  part: keyof typeof CHART_HEIGHTS;
  onChoose: () => void;
  touchedDate: LocalDate | null;
  onTouch: (date: LocalDate) => void;
  children?: ReactNode;
};

export function SeriesSection({ series, part, onChoose, children, ...touch }: Props): ReactNode {
  const locale = useLocale();
  const look = TYPE_LOOKS[MEASURES[series.measure.kind].type];
  return (
    <Section
      {...look}
      title={measureLabel(series.measure)}
      aside={coverageWords(series)}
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
