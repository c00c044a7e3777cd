import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { TYPE_LOOKS } from '../../constants/looks';
import { colors } from '../../constants/theme';
import { useToday } from '../../hooks/useAppState';
import type { DraftContext } from '../../lib/entries/drafts/draft';
import {
  isDraftANap,
  runningTotal,
  sleepDraft,
  sleepSchema,
  type SleepDraft,
} from '../../lib/entries/drafts/sleepDraft';
import { AppText } from '../AppText';
import { ChoiceChips } from '../Chips';
import { TextField } from '../fields/TextField';
import { DateAndTimeField } from '../fields/TimeFields';
import { Section } from '../Section';
import { EntryForm, type EntryFormProps } from './EntryForm';
import { WakingsSection } from './WakingsSection';

export function SleepForm({ start, context, request, entry }: EntryFormProps<'sleep'>): ReactNode {
  // "Woke up" opens the form only when it could not save, so the reason is shown at once.
  const justWoke = request.purpose.kind === 'wokeUp';
  const form = useForm({
    defaultValues: sleepDraft(start, useToday()),
    resolver: zodResolver(sleepSchema(context)),
    mode: justWoke ? 'onChange' : 'onSubmit',
  });
  const { trigger: check } = form;
  useEffect(() => {
    if (justWoke) void check();
  }, [justWoke, check]);

  return (
    <EntryForm request={request} entry={entry} form={form}>
      <SleepTimes context={context} />
      <Section icon="chatbubble-ellipses" color={colors.sleep} title="Observation" aside="Optional">
        <TextField name="observation" label="What did you notice?" multiline />
      </Section>
    </EntryForm>
  );
}

function SleepTimes({ context }: { context: DraftContext }): ReactNode {
  const draft = useWatch<SleepDraft>() as SleepDraft;
  const { field: chosenKind } = useController<SleepDraft, 'isNap'>({ name: 'isNap' });
  const isNap = isDraftANap(draft);
  return (
    <>
      <Section {...TYPE_LOOKS.sleep} title="When" aside={runningTotal(draft, context)}>
        <ChoiceChips
          label="Night or nap"
          choices={[false, true]}
          labelOf={(nap) => (nap ? 'Nap' : 'Night')}
          value={isNap}
          onChange={chosenKind.onChange}
        />
        <DateAndTimeField name="time" label="Bedtime" affects={['wakeTime', 'wakings']} />
        <DateAndTimeField name="wakeTime" label="Wake time" affects={['wakings']} optional />
        {draft.wakeTime.clock === null && (
          <AppText variant="quiet">Still asleep? Leave the wake time blank.</AppText>
        )}
      </Section>
      <WakingsSection title={isNap ? 'Wakings' : 'Night wakings'} />
    </>
  );
}
