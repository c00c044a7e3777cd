import { useState, type ReactNode } from 'react';
import { TYPE_LOOKS } from '../../constants/looks';
import { ENTRY_TYPES } from '../../lib/entries/entry';
import { TYPE_NAMES } from '../../lib/entries/entryWords';
import type { Choice } from '../../lib/insights/choices';
import { measureKey, MEASURES, type Measure } from '../../lib/insights/measures';
import { measureLabel } from '../../lib/insights/words/measureWords';
import { searchFor } from '../../lib/text/names';
import { counted } from '../../lib/text/phrases';
import { AppText } from '../AppText';
import { Input } from '../Input';
import { RadioRow } from '../RadioRow';
import { Inset } from '../Screen';
import { SectionedList } from '../SectionedList';
import { Sheet } from '../Sheet';

type Props = {
  title: string;
  choices: Choice[];
  current?: Measure;
  onPick: (measure: Measure) => void;
  onClose: () => void;
};

export function MeasurePicker({ title, choices, current, onPick, onClose }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const matches = searchFor(search);
  const found = choices.filter(({ measure }) => matches(measureLabel(measure)));
  const sections = ENTRY_TYPES.map((type) => ({
    key: type,
    heading: { ...TYPE_LOOKS[type], title: TYPE_NAMES[type].many },
    data: found.filter(({ measure }) => MEASURES[measure.kind].type === type),
  }));

  function pick(measure: Measure): void {
    onPick(measure);
    onClose();
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <Inset>
        <Input
          label="Search"
          value={search}
          onChangeText={setSearch}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {found.length === 0 && (
          <AppText>
            Nothing by that name was logged on these days. Try another spelling or a longer range.
          </AppText>
        )}
      </Inset>
      <SectionedList
        sections={sections.filter((section) => section.data.length > 0)}
        keyOf={({ measure }) => measureKey(measure)}
        renderItem={(choice) => (
          <RadioRow
            title={measureLabel(choice.measure)}
            detail={choiceDetail(choice)}
            checked={current !== undefined && measureKey(choice.measure) === measureKey(current)}
            onPress={() => pick(choice.measure)}
          />
        )}
      />
    </Sheet>
  );
}

function choiceDetail({ presentDays, recordedDays }: Choice): string {
  if (presentDays > 0) return `Logged on ${counted(presentDays, 'day')}`;
  return recordedDays > 0 ? 'None logged' : 'Not recorded';
}
