import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { TYPE_LOOKS } from '../../constants/looks';
import { colors } from '../../constants/theme';
import { behaviorDraft, behaviorSchema } from '../../lib/entries/drafts/behaviorDraft';
import { BEHAVIOR_KINDS, ONE_TO_FIVE } from '../../lib/entries/entry';
import { BEHAVIOR_NAMES } from '../../lib/entries/entryWords';
import { ChoiceField } from '../fields/ChoiceFields';
import { TextField } from '../fields/TextField';
import { Section } from '../Section';
import { EntryForm, type EntryFormProps } from './EntryForm';

export function BehaviorForm({
  start,
  context,
  request,
  entry,
}: EntryFormProps<'behavior'>): ReactNode {
  const form = useForm({
    defaultValues: behaviorDraft(start),
    resolver: zodResolver(behaviorSchema(context)),
  });
  return (
    <EntryForm request={request} entry={entry} form={form}>
      <Section {...TYPE_LOOKS.behavior} title="What happened">
        <ChoiceField
          name="kind"
          label="Kind"
          choices={BEHAVIOR_KINDS}
          labelOf={(kind) => BEHAVIOR_NAMES[kind]}
        />
        <ChoiceField
          name="intensity"
          label="Intensity, from 1 (mild) to 5 (strong). Optional"
          choices={ONE_TO_FIVE}
          labelOf={String}
          optional
        />
      </Section>
      <Section
        icon="chatbubble-ellipses"
        color={colors.behavior}
        title="Around it"
        aside="Optional"
      >
        <TextField
          name="context"
          label="Context"
          placeholder="Where, with whom, what came just before"
          multiline
        />
        <TextField name="tried" label="What was tried" multiline />
        <TextField name="outcome" label="Outcome" multiline />
      </Section>
    </EntryForm>
  );
}
