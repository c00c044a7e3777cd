import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipRow, ChoiceChips, type ChoiceChipsProps } from '../Chips';
import { Field } from './Field';

type Props<Value> = Omit<ChoiceChipsProps<Value>, 'value' | 'onChange'> & { name: string };

/** One of several. An optional choice is cleared by pressing it again. */
export function ChoiceField<Value>({
  name,
  optional = false,
  ...chips
}: Props<Value> & { optional?: boolean }): ReactNode {
  const { field } = useController({ name });
  return (
    <Field name={name} label={chips.label}>
      <ChoiceChips
        {...chips}
        value={field.value}
        onChange={(choice) => field.onChange(optional && choice === field.value ? null : choice)}
      />
    </Field>
  );
}

export function ManyChoicesField<Value>({
  name,
  label,
  choices,
  labelOf,
}: Props<Value>): ReactNode {
  const { field } = useController({ name });
  const chosen: Value[] = field.value;

  function toggle(pressed: Value): void {
    field.onChange(
      chosen.includes(pressed)
        ? chosen.filter((choice) => choice !== pressed)
        : [...chosen, pressed],
    );
  }

  return (
    <Field name={name} label={label}>
      <ChipRow>
        {choices.map((choice) => (
          <Chip
            key={labelOf(choice)}
            role="checkbox"
            label={labelOf(choice)}
            checked={chosen.includes(choice)}
            icon={chosen.includes(choice) ? 'checkmark' : 'add'}
            onPress={() => toggle(choice)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
