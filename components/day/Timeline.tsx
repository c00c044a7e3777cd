import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { useToday } from '../../hooks/useAppState';
import { useLogQuery } from '../../hooks/useLog';
import { timelineRows, type DayLog, type TimelineRow } from '../../lib/day/day';
import { loadDay } from '../../lib/day/dayDb';
import { shiftDate, type LocalDate } from '../../lib/time/dates';
import { formatDate } from '../../lib/time/timeWords';
import { AppText } from '../AppText';
import { IconButton, LinkButton } from '../Buttons';
import { ChildScreen } from '../ChildScreen';
import { EntryRow } from '../EntryRow';
import { DatePicker } from '../fields/Pickers';
import { Loaded } from '../Loaded';
import { Card } from '../Row';
import { SectionedList } from '../SectionedList';
import { EntryTiles } from './EntryTiles';
import { PlanItemRow } from './PlanItemRow';

export function Timeline({ startDate = null }: { startDate?: LocalDate | null }): ReactNode {
  const today = useToday();
  // Null follows today, past midnight too.
  const [chosenDate, setChosenDate] = useState(startDate);
  const date = chosenDate ?? today;

  function show(next: LocalDate): void {
    setChosenDate(next === today ? null : next);
  }

  return (
    <ChildScreen title="Timeline">
      {(child) => (
        <>
          <View style={styles.dates}>
            <IconButton
              icon="chevron-back"
              label="Previous day"
              onPress={() => show(shiftDate(date, -1))}
            />
            <View style={styles.picker}>
              <DatePicker label="Day" value={date} onChange={show} />
            </View>
            <IconButton
              icon="chevron-forward"
              label="Next day"
              onPress={() => show(shiftDate(date, 1))}
            />
          </View>
          <Day childId={child.id} date={date} onToday={() => show(today)} />
        </>
      )}
    </ChildScreen>
  );
}

function Day({
  childId,
  date,
  onToday,
}: {
  childId: string;
  date: LocalDate;
  onToday: () => void;
}): ReactNode {
  const today = useToday();
  const query = useLogQuery(childId, ['day', date], (services) => loadDay(services, childId, date));
  const aside = date !== today && <LinkButton label="Go to today" onPress={onToday} />;
  const heading = {
    icon: 'time',
    color: colors.sleep,
    title: formatDate(date, 'weekday'),
    aside,
  } as const;

  function renderDay(day: DayLog): ReactNode {
    const rows = timelineRows(day, today);
    const footer = rows.every((row) => row.entry === null) && (
      <NothingRecorded isFuture={date > today} />
    );
    return (
      <SectionedList
        sections={[{ key: date, heading, data: rows, footer }]}
        keyOf={(row) => (row.entry ?? row.item).id}
        renderItem={renderRow}
        footer={date > today ? undefined : <EntryTiles childId={childId} date={date} />}
      />
    );
  }

  function renderRow({ entry, item }: TimelineRow): ReactNode {
    return item ? (
      <PlanItemRow item={item} entry={entry} />
    ) : (
      entry && <EntryRow entry={entry} listDate={date} />
    );
  }

  return <Loaded query={query}>{renderDay}</Loaded>;
}

function NothingRecorded({ isFuture }: { isFuture: boolean }): ReactNode {
  return (
    <Card style={styles.nothing}>
      <AppText variant="figure">Nothing recorded</AppText>
      <AppText variant="quiet">
        {isFuture
          ? 'This day is still to come.'
          : 'Add what you remember, or leave it blank. A blank day is never counted as a zero.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  dates: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingBottom: sizes.gap,
  },
  picker: { flex: 1 },
  nothing: { gap: 2, marginBottom: sizes.gap },
});
