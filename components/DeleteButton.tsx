import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { nameKey } from '../lib/text/names';
import { AppText } from './AppText';
import { Button } from './Buttons';
import { Failure } from './Failure';
import { Input } from './Input';
import { Sheet, SheetBody } from './Sheet';

export type Deletion = {
  label: string;
  warning: string;
  /** What has to be typed before a large deletion goes ahead. */
  wordToType?: string;
  onDelete: () => Promise<void>;
};

export function DeleteButton({
  onDeleted,
  ...deletion
}: Deletion & { onDeleted?: () => void }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);

  async function deleteAndClose(): Promise<void> {
    await deletion.onDelete();
    setIsAsking(false);
    onDeleted?.();
  }

  return (
    <>
      <Button tone="destructive" label={deletion.label} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Confirmation {...deletion} onDelete={deleteAndClose} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}

function Confirmation({
  label,
  warning,
  wordToType = '',
  onDelete,
  onClose,
}: Deletion & { onClose: () => void }): ReactNode {
  const [typed, setTyped] = useState('');
  const deletion = useMutation({ mutationFn: onDelete });
  return (
    <Sheet title={`${label}?`} onClose={onClose}>
      <SheetBody>
        <AppText>{warning}</AppText>
        {wordToType !== '' && (
          <Input
            label={`Type ${wordToType} to confirm`}
            value={typed}
            onChangeText={setTyped}
            autoCorrect={false}
          />
        )}
        {deletion.isError && <Failure message="Couldn't delete, try again" />}
        <Button
          tone="destructive"
          label="Delete"
          busy={deletion.isPending}
          disabled={nameKey(typed) !== nameKey(wordToType)}
          onPress={deletion.mutate}
        />
        <Button tone="plain" label="Cancel" onPress={onClose} />
      </SheetBody>
    </Sheet>
  );
}
