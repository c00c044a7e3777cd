import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { TYPE_LOOKS } from '../../constants/looks';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useNavigator } from '../../hooks/useNavigator';
import type { CheckedEntry, DraftContext, DraftStart } from '../../lib/entries/drafts/draft';
import type { Entry, EntryType } from '../../lib/entries/entry';
import { TYPE_NAMES } from '../../lib/entries/entryWords';
import type { FormRequest } from '../../lib/entries/formRequest';
import { SleepOverlapError } from '../../lib/entries/saveEntry';
import { Refusal } from '../../lib/storage/refusal';
import { Button } from '../Buttons';
import { Failure } from '../Failure';
import { FormScreen } from '../fields/FormScreen';
import { TextField } from '../fields/TextField';
import { DateAndTimeField } from '../fields/TimeFields';
import { Inset } from '../Screen';
import { Section } from '../Section';
import { FormCaption } from './FormCaption';
import { SleepOverlap } from './SleepOverlap';

/** What each of the six forms is given. */
export type EntryFormProps<Type extends EntryType> = {
  request: FormRequest;
  start: DraftStart<Type>;
  /** The entry being edited. */
  entry: Entry | null;
  recent: Entry[];
  context: DraftContext;
};

type Props<Draft extends FieldValues, Checked> = Pick<
  EntryFormProps<EntryType>,
  'request' | 'entry'
> & {
  form: UseFormReturn<Draft, unknown, Checked>;
  children: ReactNode;
};

/** What the six forms share: the time, the note, Save and Delete. */
export function EntryForm<Draft extends FieldValues, Checked extends CheckedEntry>({
  request,
  entry,
  form,
  children,
}: Props<Draft, Checked>): ReactNode {
  const { childId, type, purpose } = request;
  const { save, remove } = useEntryActions();
  const navigator = useNavigator();
  const { color } = TYPE_LOOKS[type];
  const item = purpose.kind === 'confirm' ? purpose.item : undefined;

  return (
    <FormScreen
      title={TYPE_NAMES[type].one}
      childId={childId}
      form={form}
      onSave={(checked) => save({ ...checked, childId, id: entry?.id, planItemId: item?.id })}
      explainFailure={explainRefusal}
      deletion={
        entry && {
          label: 'Delete entry',
          warning: 'This removes the entry for good.',
          onDelete: () => remove(entry),
        }
      }
    >
      <FormCaption showsTime={type !== 'sleep'} item={item} />
      {children}
      {type !== 'sleep' && (
        <Section icon="time" color={color} title="When">
          <DateAndTimeField name="time" label="Time" />
        </Section>
      )}
      <Section icon="create" color={color} title="Anything else" aside="Optional">
        <TextField name="note" label="Note" multiline />
      </Section>
      {entry && (
        <Inset>
          <Button
            tone="plain"
            label="Review what came before"
            onPress={() => navigator.navigate('EventReview', { eventId: entry.id })}
          />
        </Inset>
      )}
    </FormScreen>
  );
}

function explainRefusal(error: Error): ReactNode {
  if (error instanceof SleepOverlapError) return <SleepOverlap other={error.other} />;
  return error instanceof Refusal && <Failure message={error.message} />;
}
