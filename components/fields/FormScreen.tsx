import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useChildren } from '../../hooks/useAppState';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNavigator } from '../../hooks/useNavigator';
import { AppText } from '../AppText';
import { Button } from '../Buttons';
import { ChildBadge } from '../ChildSwitcher';
import { DeleteButton, type Deletion } from '../DeleteButton';
import { Inset, Screen } from '../Screen';
import { Sheet, SheetBody } from '../Sheet';
import { FormBody, type FormBodyProps } from './FormBody';

type Props<Draft extends FieldValues, Checked> = Pick<
  FormBodyProps<Draft, Checked>,
  'form' | 'explainFailure' | 'children'
> & {
  title: string;
  /** The child the form saves to, who is named in the header and on Save. */
  childId?: string;
  onSave: (checked: Checked) => Promise<void>;
  deletion?: Deletion | null;
  /** Where saving or deleting leads, if not one step back. */
  onDone?: () => void;
};

export function FormScreen<Draft extends FieldValues, Checked>(
  props: Props<Draft, Checked>,
): ReactNode {
  const { title, childId, form, onSave, explainFailure, deletion, onDone, children } = props;
  const navigator = useNavigator();
  const child = useChildren().find(({ id }) => id === childId);
  const { isDirty } = useFormState({ control: form.control });
  const guard = useLeaveGuard(isDirty, onDone ?? navigator.goBack);

  async function saveAndLeave(checked: Checked): Promise<void> {
    // Save can still be pressed while the screen slides away.
    if (guard.isLeaving) return;
    await onSave(checked);
    guard.leave();
  }

  return (
    <Screen title={title} aside={child && <ChildBadge child={child} />}>
      <FormBody
        form={form}
        submitLabel={child ? `Save for ${child.name}` : 'Save'}
        onSubmit={saveAndLeave}
        explainFailure={explainFailure}
      >
        {children}
        {deletion && (
          <Inset>
            <DeleteButton {...deletion} onDeleted={guard.leave} />
          </Inset>
        )}
      </FormBody>
      {guard.isAsking && (
        <Sheet title="Discard changes?" onClose={guard.stay}>
          <SheetBody>
            <AppText>What you changed here hasn’t been saved.</AppText>
            <Button label="Keep editing" onPress={guard.stay} />
            <Button tone="destructive" label="Discard" onPress={guard.discard} />
          </SheetBody>
        </Sheet>
      )}
    </Screen>
  );
}
