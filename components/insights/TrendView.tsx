import { useMemo, useState, type ReactNode } from 'react';
import { useToday } from '../../hooks/useAppState';
import { useLogQuery } from '../../hooks/useLog';
import { openingSelection } from '../../lib/insights/choices';
import { loadTrendLog } from '../../lib/insights/insightsDb';
import { TREND_LENGTHS, type Selection } from '../../lib/insights/trend';
import { ChoiceChips } from '../Chips';
import { Loaded } from '../Loaded';
import { Inset } from '../Screen';
import { TrendCharts } from './TrendCharts';

const MOST_FACTORS_TO_OPEN_WITH = 2;

/** Both Trend and Multi-factor. They differ only in how many factors they take. */
export function TrendView({
  childId,
  maxFactors,
}: {
  childId: string;
  maxFactors: number;
}): ReactNode {
  const today = useToday();
  const [length, setLength] = useState<number>(30);
  const [chosen, setChosen] = useState<Selection>();
  const query = useLogQuery(childId, ['trend', length, today], ({ database }) =>
    loadTrendLog(database, childId, length, today),
  );

  const choices = query.data?.choices;
  const selection = useMemo(
    () =>
      chosen ??
      (choices && openingSelection(choices, Math.min(maxFactors, MOST_FACTORS_TO_OPEN_WITH))),
    [chosen, choices, maxFactors],
  );
  // Once there is something to show, the pair stays put through a new range or a filled gap.
  if (!chosen && choices?.some((choice) => choice.recordedDays > 0)) setChosen(selection);

  return (
    <>
      <Inset>
        <ChoiceChips
          label="Range"
          choices={TREND_LENGTHS}
          labelOf={(days) => `${days} days`}
          value={length}
          onChange={setLength}
        />
      </Inset>
      <Loaded query={query}>
        {(trendLog) =>
          selection && (
            <TrendCharts
              {...trendLog}
              childId={childId}
              selection={selection}
              onSelect={setChosen}
              maxFactors={maxFactors}
            />
          )
        }
      </Loaded>
    </>
  );
}
