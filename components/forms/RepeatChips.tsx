import type { ReactNode } from 'react';
import { TYPE_LOOKS } from '../../constants/looks';
import type { Entry } from '../../lib/entries/entry';
import { repeatChoices } from '../../lib/entries/recentEntries';
import { Chip, ChipRow } from '../Chips';
import { Section } from '../Section';

type Props<Recent> = {
  recent: Recent[];
  /** It should show what the chip fills in. */
  labelOf: (entry: Recent) => string;
  onRepeat: (entry: Recent) => void;
};

export function RepeatChips<Recent extends Entry>({
  recent,
  labelOf,
  onRepeat,
}: Props<Recent>): ReactNode {
  if (recent.length === 0) return null;
  return (
    <Section icon="refresh" color={TYPE_LOOKS[recent[0].type].color} title="Log again">
      <ChipRow>
        {repeatChoices(recent).map((entry) => (
          <Chip key={entry.id} label={labelOf(entry)} onPress={() => onRepeat(entry)} />
        ))}
      </ChipRow>
    </Section>
  );
}
