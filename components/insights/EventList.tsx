import type { ReactNode } from 'react';
import { colors } from '../../constants/theme';
import { useToday } from '../../hooks/useAppState';
import type { Entry } from '../../lib/entries/entry';
import { groupBy } from '../../lib/insights/groupBy';
import { formatDay } from '../../lib/time/timeWords';
import { EntryRow } from '../EntryRow';
import { SectionedList, type ListSection } from '../SectionedList';

type Props = { entries: Entry[]; onPick: (entry: Entry) => void; onEndReached?: () => void };

/** Entries under their dates, to choose one for review. */
export function EventList({ entries, onPick, ...list }: Props): ReactNode {
  const today = useToday();
  const sections = [...groupBy(entries, (entry) => entry.date)].map(
    ([date, data]): ListSection<Entry> => ({
      key: date,
      heading: { icon: 'calendar-clear', color: colors.insights, title: formatDay(date, today) },
      data,
    }),
  );
  return (
    <SectionedList
      {...list}
      sections={sections}
      keyOf={(entry) => entry.id}
      renderItem={(entry) => (
        <EntryRow entry={entry} listDate={entry.date} onPress={() => onPick(entry)} />
      )}
    />
  );
}
