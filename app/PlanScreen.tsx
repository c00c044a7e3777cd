import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormContext, useWatch } from 'react-hook-form';
import { ChoiceField, ManyChoicesField } from '../components/fields/ChoiceFields';
import { FormScreen } from '../components/fields/FormScreen';
import { SwitchField } from '../components/fields/SwitchField';
import { TextField } from '../components/fields/TextField';
import { ClockField } from '../components/fields/TimeFields';
import { NotificationsOff } from '../components/NotificationsOff';
import { Section } from '../components/Section';
import { ROUTINES_LOOK } from '../constants/looks';
import { colors } from '../constants/theme';
import { useLocale } from '../hooks/useAppState';
import type { ScreenProps } from '../hooks/useNavigator';
import { useReminderPermission } from '../hooks/useReminderPermission';
import { useRoutineActions } from '../hooks/useRoutineActions';
import { ENTRY_TYPES } from '../lib/entries/entry';
import { TYPE_NAMES } from '../lib/entries/entryWords';
import {
  planDraft,
  planSchema,
  WEEKDAY_NAMES,
  WEEKDAYS,
  type PlanDraft,
} from '../lib/routines/plan';

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactNode {
  const { childId, plan } = route.params;
  const { save, remove } = useRoutineActions();
  const form = useForm({
    defaultValues: planDraft(plan),
    resolver: zodResolver(planSchema(useLocale())),
  });
  const deletion = plan && {
    label: 'Delete routine',
    warning: 'It will no longer be planned. Past days and everything you logged stay as they are.',
    onDelete: () => remove(plan),
  };

  return (
    <FormScreen
      title="Routine"
      childId={childId}
      form={form}
      onSave={(fields) => save(childId, fields, plan)}
      deletion={deletion}
    >
      <Section {...ROUTINES_LOOK} title="What">
        <TextField name="title" label="Title" />
        <ChoiceField
          name="entryType"
          label="Entry type"
          choices={ENTRY_TYPES}
          labelOf={(type) => TYPE_NAMES[type].one}
        />
      </Section>
      <Section icon="time" color={colors.routines} title="When">
        <ClockField name="timeOfDay" label="Time of day" />
        <ManyChoicesField
          name="weekdays"
          label="Days"
          choices={WEEKDAYS}
          labelOf={(day) => WEEKDAY_NAMES[day]}
        />
        <SwitchField name="active" label="Active" />
      </Section>
      <ReminderSection />
    </FormScreen>
  );
}

function ReminderSection(): ReactNode {
  const { resetField } = useFormContext<PlanDraft>();
  const reminderOn = useWatch<PlanDraft, 'reminderOn'>({ name: 'reminderOn' });
  const reminderPermission = useReminderPermission();

  function onSwitched(isOn: boolean): void {
    if (isOn) reminderPermission.ask();
    // A hidden field must not hold an error that blocks Save.
    else resetField('reminderLeadMin');
  }

  return (
    <Section icon="notifications" color={colors.routines} title="Reminder">
      <SwitchField name="reminderOn" label="Remind me" onSwitched={onSwitched} />
      {reminderOn && (
        <>
          <NotificationsOff {...reminderPermission} />
          <TextField name="reminderLeadMin" label="Minutes before" inputMode="numeric" />
        </>
      )}
    </Section>
  );
}
