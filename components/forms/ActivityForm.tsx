import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { TYPE_LOOKS } from '../../constants/looks';
import { colors } from '../../constants/theme';
import { activityDraft, activitySchema } from '../../lib/entries/drafts/activityDraft';
import { ONE_TO_FIVE, PARTICIPATIONS, type Entry } from '../../lib/entries/entry';
import { entrySummary } from '../../lib/entries/entryWords';
import { capitalized } from '../../lib/text/phrases';
import { ChoiceField } from '../fields/ChoiceFields';
import { TextField } from '../fields/TextField';
import { Section } from '../Section';
import { EntryForm, type EntryFormProps } from './EntryForm';
import { fillIn } from '../fields/fillIn';
import { RepeatChips } from './RepeatChips';

export function ActivityForm({
  start,
  recent,
  context,
  ...shared
}: EntryFormProps<'activity'>): ReactNode {
  const form = useForm({
    defaultValues: activityDraft(start),
    resolver: zodResolver(activitySchema(context)),
  });

  function repeat({ payload: { name, durationMin, participation } }: Entry<'activity'>): void {
    fillIn(form, { name, durationMin: String(durationMin), participation });
  }

  return (
    <EntryForm {...shared} form={form}>
      {!shared.entry && (
        <RepeatChips
          recent={recent.filter((entry) => entry.type === 'activity')}
          labelOf={(entry) => entrySummary(entry, context.locale)}
          onRepeat={repeat}
        />
      )}
      <Section {...TYPE_LOOKS.activity} title="What they did">
        <TextField name="name" label="Activity name" />
        <TextField name="durationMin" label="Duration in minutes" inputMode="numeric" />
        <ChoiceField
          name="participation"
          label="Participation"
          choices={PARTICIPATIONS}
          labelOf={capitalized}
        />
      </Section>
      <Section
        icon="chatbubble-ellipses"
        color={colors.activity}
        title="How it went"
        aside="Optional"
      >
        <ChoiceField
          name="rating"
          label="From 1 (hard) to 5 (smooth)"
          choices={ONE_TO_FIVE}
          labelOf={String}
          optional
        />
        <TextField name="howItWent" label="In your words" multiline />
      </Section>
    </EntryForm>
  );
}
