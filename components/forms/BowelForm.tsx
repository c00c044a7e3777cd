import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { TYPE_LOOKS } from '../../constants/looks';
import { colors } from '../../constants/theme';
import { bowelDraft, bowelSchema, type BowelDraft } from '../../lib/entries/drafts/bowelDraft';
import { BRISTOL_TYPES, STOOL_COLORS } from '../../lib/entries/entry';
import { BRISTOL_DESCRIPTIONS } from '../../lib/entries/entryWords';
import { capitalized } from '../../lib/text/phrases';
import { BristolDrawing } from '../charts/BristolDrawing';
import { ChoiceField } from '../fields/ChoiceFields';
import { Field } from '../fields/Field';
import { TextField } from '../fields/TextField';
import { RadioRow } from '../RadioRow';
import { Section } from '../Section';
import { EntryForm, type EntryFormProps } from './EntryForm';

export function BowelForm({ start, context, request, entry }: EntryFormProps<'bowel'>): ReactNode {
  const form = useForm({
    defaultValues: bowelDraft(start),
    resolver: zodResolver(bowelSchema(context)),
  });
  return (
    <EntryForm request={request} entry={entry} form={form}>
      <Section {...TYPE_LOOKS.bowel} title="Bristol type">
        <BristolField />
      </Section>
      <Section icon="eye" color={colors.bowel} title="What you saw">
        <ChoiceField name="color" label="Color" choices={STOOL_COLORS} labelOf={capitalized} />
        <TextField name="observations" label="Observations" placeholder="Optional" multiline />
      </Section>
    </EntryForm>
  );
}

function BristolField(): ReactNode {
  const { field } = useController<BowelDraft, 'bristol'>({ name: 'bristol' });
  return (
    <Field name="bristol">
      {BRISTOL_TYPES.map((type) => (
        <RadioRow
          key={type}
          title={`Type ${type}`}
          detail={BRISTOL_DESCRIPTIONS[type]}
          leading={<BristolDrawing type={type} />}
          checked={field.value === type}
          onPress={() => field.onChange(type)}
        />
      ))}
    </Field>
  );
}
