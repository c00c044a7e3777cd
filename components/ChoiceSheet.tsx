import type { ReactNode } from 'react';
import type { ChoiceChipsProps } from './Chips';
import { RadioRow } from './RadioRow';
import { Sheet, SheetBody } from './Sheet';

export function ChoiceSheet<Value>({
  label,
  choices,
  labelOf,
  value,
  onChange,
  onClose,
}: ChoiceChipsProps<Value> & { onClose: () => void }): ReactNode {
  function choose(choice: Value): void {
    onChange(choice);
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <SheetBody>
        {choices.map((choice) => (
          <RadioRow
            key={labelOf(choice)}
            title={labelOf(choice)}
            checked={choice === value}
            onPress={() => choose(choice)}
          />
        ))}
      </SheetBody>
    </Sheet>
  );
}
