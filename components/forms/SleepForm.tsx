import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm, useFormContext, useWatch } from 'react-hook-form';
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
import { draftOfDate } from '../../lib/time/timeDraft';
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
  const defaultValues = sleepDraft(start, useToday());
  const form = useForm({
    defaultValues,
    resolver: zodResolver(sleepSchema(context)),
    mode: justWoke ? 'onChange' : 'onSubmit',
  });
  const { trigger: check } = form;
  useEffect(() => {
    if (justWoke) void check();
  }, [justWoke, check]);

  // Until a time is picked, a nap is preset to the day the form was opened for, and a night spans two.
  function presetDates(isNap: boolean): void {
    const { time, wakeTime } = form.getValues();
    if (request.purpose.kind !== 'add' || time.clock || wakeTime.clock) return;
    const day = draftOfDate(request.purpose.date);
    form.setValue('time', isNap ? day : defaultValues.time);
    form.setValue('wakeTime', isNap ? day : defaultValues.wakeTime);
  }

  return (
    <EntryForm request={request} entry={entry} form={form}>
      <SleepTimes context={context} onKindChosen={presetDates} />
      <Section icon="chatbubble-ellipses" color={colors.sleep} title="Observation" aside="Optional">
        <TextField name="observation" label="What did you notice?" multiline />
      </Section>
    </EntryForm>
  );
}

type TimesProps = { context: DraftContext; onKindChosen: (isNap: boolean) => void };

function SleepTimes({ context, onKindChosen }: TimesProps): ReactNode {
  const { control } = useFormContext<SleepDraft>();
  const [time, wakeTime, wakings] = useWatch({ control, name: ['time', 'wakeTime', 'wakings'] });
  const { field: chosenKind } = useController({ control, name: 'isNap' });
  const draft = { time, wakeTime, wakings, isNap: chosenKind.value };
  const isNap = isDraftANap(draft);
  return (
    <>
      <Section {...TYPE_LOOKS.sleep} title="When" aside={runningTotal(draft, context)}>
        <ChoiceChips
          label="Night or nap"
          choices={[false, true]}
          labelOf={(nap) => (nap ? 'Nap' : 'Night')}
          value={isNap}
          onChange={(nap) => {
            chosenKind.onChange(nap);
            onKindChosen(nap);
          }}
        />
        <DateAndTimeField name="time" label="Bedtime" affects={['wakeTime', 'wakings']} />
        <DateAndTimeField name="wakeTime" label="Wake time" affects={['wakings']} optional />
        {wakeTime.clock === null && (
          <AppText variant="quiet">Still asleep? Leave the wake time blank.</AppText>
        )}
      </Section>
      <WakingsSection title={isNap ? 'Wakings' : 'Night wakings'} />
    </>
  );
}
