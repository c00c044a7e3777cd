import type { ReactNode } from 'react';
import { Button } from '../components/Buttons';
import { Notice } from '../components/Notice';
import { NewerFormatError } from '../lib/storage/prepareDatabase';

export function FailedStartScreen({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactNode {
  const advice =
    error instanceof NewerFormatError
      ? 'It was saved by a newer Daylark. Update the app to open it.'
      : 'If this keeps happening, free some space on the phone and restart it.';
  return (
    <Notice
      icon="alert-circle-outline"
      title="Couldn’t open your log"
      text={`Nothing has been deleted. ${advice}`}
    >
      <Button label="Try again" onPress={onRetry} />
    </Notice>
  );
}
