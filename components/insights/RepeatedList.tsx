import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TYPE_LOOKS } from '../../constants/looks';
import type { EntryType } from '../../lib/entries/entry';
import { TYPE_NAMES } from '../../lib/entries/entryWords';
import { tallyParts } from '../../lib/insights/barParts';
import { measureKey, MEASURES } from '../../lib/insights/measures';
import type { RepeatedGroup, RepeatedRow } from '../../lib/insights/repeatedEvents';
import type { WindowHours } from '../../lib/insights/windows';
import { leftOutSentences } from '../../lib/insights/words/measureWords';
import { rowFootnote, rowTitle, windowsSentence } from '../../lib/insights/words/reviewWords';
import { AppText } from '../AppText';
import { LinkButton } from '../Buttons';
import { StateBar } from '../charts/StateBar';
import { useSectionWidth } from '../charts/useSectionWidth';
import { Card, CARD_PADDING } from '../Row';
import { SectionedList, type ListSection } from '../SectionedList';
import { PatternsNote } from './PatternsNote';

const ROWS_WHILE_CLOSED = 4;

type Props = { header: ReactElement; groups: RepeatedGroup[]; hours: WindowHours };

export function RepeatedList({ header, groups, hours }: Props): ReactNode {
  const [opened, setOpened] = useState<Partial<Record<EntryType, boolean>>>({});

  function sectionOf({ type, rows, blank }: RepeatedGroup): ListSection<RepeatedRow> {
    const title = TYPE_NAMES[type].many;
    const toggleLabel = opened[type] ? 'Show fewer' : `Show all ${rows.length}`;
    const aside = rows.length > ROWS_WHILE_CLOSED && (
      <LinkButton
        label={toggleLabel}
        spokenLabel={`${title}: ${toggleLabel}`}
        onPress={() => setOpened({ ...opened, [type]: !opened[type] })}
      />
    );
    return {
      key: type,
      heading: { ...TYPE_LOOKS[type], title, aside },
      data: opened[type] ? rows : rows.slice(0, ROWS_WHILE_CLOSED),
      footer: blank > 0 && (
        <AppText variant="quiet">In these windows, {leftOutSentences(type, { blank })}</AppText>
      ),
    };
  }

  return (
    <SectionedList
      header={header}
      sections={groups.map(sectionOf)}
      keyOf={(row) => measureKey(row.measure)}
      renderItem={(row) => <CountCard row={row} hours={hours} />}
      footer={<PatternsNote />}
    />
  );
}

function CountCard({ row, hours }: { row: RepeatedRow; hours: WindowHours }): ReactNode {
  const width = useSectionWidth() - 2 * CARD_PADDING;
  const footnote = rowFootnote(row, hours);
  return (
    <Card accessible testID={`count of ${rowTitle(row)}`} style={styles.card}>
      <AppText numberOfLines={3}>{rowTitle(row)}</AppText>
      <StateBar
        parts={tallyParts(row.windows, width)}
        width={width}
        color={TYPE_LOOKS[MEASURES[row.measure.kind].type].color}
      />
      <AppText variant="small">{windowsSentence(row.windows)}</AppText>
      {footnote && (
        <AppText variant="quiet" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 }, footnote: { fontSize: 12 } });
