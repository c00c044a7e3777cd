import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { TYPE_LOOKS } from '../../constants/looks';
import {
  blankSupplementRow,
  supplementDraft,
  supplementSchema,
  withRepeatedItems,
} from '../../lib/entries/drafts/supplementDraft';
import { DOSE_UNITS, type Entry } from '../../lib/entries/entry';
import { entrySummary } from '../../lib/entries/entryWords';
import { Button, IconButton } from '../Buttons';
import { ChoiceField } from '../fields/ChoiceFields';
import { TextField } from '../fields/TextField';
import { Inset } from '../Screen';
import { Section } from '../Section';
import { EntryForm, type EntryFormProps } from './EntryForm';
import { RepeatChips } from './RepeatChips';

export function SupplementForm({
  start,
  recent,
  context,
  ...shared
}: EntryFormProps<'supplement'>): ReactNode {
  const { locale } = context;
  const defaultValues = supplementDraft(start, locale);
  const form = useForm({
    defaultValues,
    resolver: zodResolver(supplementSchema(context)),
  });
  const rows = useFieldArray({ control: form.control, name: 'items' });

  // A chip adds to what the caregiver entered, but replaces what a routine filled in.
  function repeat({ payload }: Entry<'supplement'>): void {
    const current = form.getValues('items');
    const isUntouched = JSON.stringify(current) === JSON.stringify(defaultValues.items);
    rows.replace(withRepeatedItems(isUntouched ? [] : current, payload.items, locale));
  }

  return (
    <EntryForm {...shared} form={form}>
      {!shared.entry && (
        <RepeatChips
          recent={recent.filter((entry) => entry.type === 'supplement')}
          labelOf={(entry) => entrySummary(entry, locale)}
          onRepeat={repeat}
        />
      )}
      {rows.fields.map(({ id }, index) => (
        <Section
          key={id}
          {...TYPE_LOOKS.supplement}
          title={`Supplement ${index + 1}`}
          aside={
            rows.fields.length > 1 && (
              <IconButton
                icon="close"
                label={`Remove supplement ${index + 1}`}
                onPress={() => rows.remove(index)}
              />
            )
          }
        >
          <TextField name={`items.${index}.name`} label="Name" />
          <TextField name={`items.${index}.dose`} label="Dose" inputMode="decimal" />
          <ChoiceField
            name={`items.${index}.unit`}
            label="Unit"
            choices={DOSE_UNITS}
            labelOf={String}
          />
        </Section>
      ))}
      <Inset>
        <Button
          tone="plain"
          label="Add another supplement"
          onPress={() => rows.append(blankSupplementRow())}
        />
      </Inset>
    </EntryForm>
  );
}
