import { useMemo, useState, type ReactNode } from 'react';
import { factorChoices, withFactor, withOutcome } from '../../lib/insights/choices';
import type { TrendLog } from '../../lib/insights/insightsDb';
import { measureKey, MEASURES } from '../../lib/insights/measures';
import { buildTrend, type Selection } from '../../lib/insights/trend';
import { TODAY_NOTE } from '../../lib/insights/words/seriesWords';
import type { LocalDate } from '../../lib/time/dates';
import { Button } from '../Buttons';
import { Legend } from '../charts/Legend';
import { Column, Inset } from '../Screen';
import { ComparisonSection } from './ComparisonSection';
import { DayReadout } from './DayReadout';
import { MeasurePicker } from './MeasurePicker';
import { PatternsNote } from './PatternsNote';
import { SeriesSection } from './SeriesSection';

type Props = TrendLog & {
  childId: string;
  selection: Selection;
  onSelect: (selection: Selection) => void;
  maxFactors: number;
};

export function TrendCharts({
  childId,
  log,
  axis,
  choices,
  selection,
  onSelect,
  maxFactors,
}: Props): ReactNode {
  const { factors, outcome } = useMemo(
    () => buildTrend(log, selection, axis),
    [log, selection, axis],
  );
  // The outcome, or the place of the factor that is being chosen.
  const [choosing, setChoosing] = useState<'outcome' | number | null>(null);
  const [touchedDate, setTouchedDate] = useState<LocalDate | null>(null);
  const touch = { touchedDate, onTouch: setTouchedDate };
  const allSeries = [...factors.map((factor) => factor.series), outcome];

  return (
    <>
      <Column>
        {factors.map(({ series }, place) => (
          <SeriesSection
            key={measureKey(series.measure)}
            series={series}
            part="Factor"
            onChoose={() => setChoosing(place)}
            onRemove={
              factors.length > 1 ? () => onSelect(withFactor(selection, place, null)) : undefined
            }
            {...touch}
          />
        ))}
        <SeriesSection
          series={outcome}
          part="Outcome"
          onChoose={() => setChoosing('outcome')}
          {...touch}
        >
          {allSeries.some((series) => series.recordedDays > 0) && <Legend />}
        </SeriesSection>
        {factors.length < maxFactors && (
          <Inset>
            <Button tone="plain" label="Add a factor" onPress={() => setChoosing(factors.length)} />
          </Inset>
        )}
        {factors.map((factor) => (
          <ComparisonSection
            key={measureKey(factor.series.measure)}
            factor={factor}
            outcome={outcome.measure}
          />
        ))}
        <PatternsNote lead={TODAY_NOTE} />
      </Column>
      <DayReadout
        childId={childId}
        allSeries={allSeries}
        date={touchedDate}
        onDate={setTouchedDate}
      />

      {choosing === 'outcome' && (
        <MeasurePicker
          title="Choose an outcome"
          choices={choices.filter(({ measure }) => MEASURES[measure.kind].isOutcome)}
          current={selection.outcome}
          onPick={(picked) => onSelect(withOutcome(selection, picked, choices))}
          onClose={() => setChoosing(null)}
        />
      )}
      {typeof choosing === 'number' && (
        <MeasurePicker
          title="Choose a factor"
          choices={factorChoices(choices, selection, choosing)}
          current={selection.factors[choosing]}
          onPick={(picked) => onSelect(withFactor(selection, choosing, picked))}
          onClose={() => setChoosing(null)}
        />
      )}
    </>
  );
}
