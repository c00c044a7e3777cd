import { useState, type ReactNode } from 'react';
import { ChildScreen } from '../../components/ChildScreen';
import { Chip, ChipRow } from '../../components/Chips';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { MatchingEvents } from '../../components/insights/MatchingEvents';
import { RepeatedList } from '../../components/insights/RepeatedList';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Section';
import { FEATURES } from '../../constants/features';
import { TYPE_LOOKS } from '../../constants/looks';
import { useToday } from '../../hooks/useAppState';
import { useLogQuery } from '../../hooks/useLog';
import { EVENT_FILTERS } from '../../lib/insights/eventFilters';
import { loadRepeatedEvents } from '../../lib/insights/insightsDb';
import { MEASURES } from '../../lib/insights/measures';
import { REPEATED_LENGTHS } from '../../lib/insights/repeatedEvents';
import { WINDOW_HOURS, type WindowHours } from '../../lib/insights/windows';
import { lastDays } from '../../lib/time/dates';

export function RepeatedEventsScreen(): ReactNode {
  return (
    <ChildScreen title={FEATURES.RepeatedEvents.title}>
      {(child) => <RepeatedEvents childId={child.id} />}
    </ChildScreen>
  );
}

function RepeatedEvents({ childId }: { childId: string }): ReactNode {
  const today = useToday();
  const [filter, setFilter] = useState(EVENT_FILTERS[0]);
  const [length, setLength] = useState<number>(30);
  const [hours, setHours] = useState<WindowHours>(24);
  const [choosing, setChoosing] = useState<'filter' | 'length' | 'hours' | null>(null);
  const question = { filter, range: lastDays(length, today), hours, today };
  const query = useLogQuery(childId, ['repeated', question], ({ database }) =>
    loadRepeatedEvents(database, childId, question),
  );
  const hasEvents = query.isSuccess && query.data.events.length > 0;

  const header = (
    <Section
      {...TYPE_LOOKS[MEASURES[filter.kind].type]}
      title={filter.label}
      chooser={{ label: 'Events', onPress: () => setChoosing('filter') }}
    >
      <ChipRow>
        <Chip label={lengthLabel(length)} icon="caret-down" onPress={() => setChoosing('length')} />
        <Chip label={hoursLabel(hours)} icon="caret-down" onPress={() => setChoosing('hours')} />
      </ChipRow>
      <Loaded query={query}>
        {(result) => <MatchingEvents result={result} question={question} />}
      </Loaded>
    </Section>
  );

  function close(): void {
    setChoosing(null);
  }

  return (
    <>
      <RepeatedList header={header} groups={hasEvents ? query.data.groups : []} hours={hours} />
      {choosing === 'filter' && (
        <ChoiceSheet
          label="Which events?"
          choices={EVENT_FILTERS}
          labelOf={({ label }) => label}
          value={filter}
          onChange={setFilter}
          onClose={close}
        />
      )}
      {choosing === 'length' && (
        <ChoiceSheet
          label="Over the last"
          choices={REPEATED_LENGTHS}
          labelOf={lengthLabel}
          value={length}
          onChange={setLength}
          onClose={close}
        />
      )}
      {choosing === 'hours' && (
        <ChoiceSheet
          label="Each event’s window"
          choices={WINDOW_HOURS}
          labelOf={hoursLabel}
          value={hours}
          onChange={setHours}
          onClose={close}
        />
      )}
    </>
  );
}

function lengthLabel(days: number): string {
  return `${days} days`;
}

function hoursLabel(hours: WindowHours): string {
  return `${hours} hours before`;
}
