import type { ReactNode } from 'react';
import type { StoreOutcome } from '../../hooks/useSubscription';
import { AppText } from '../AppText';
import { Failure } from '../Failure';

const MESSAGES: Record<StoreOutcome, string> = {
  active: 'Daylark Plus is unlocked.',
  expired: 'That subscription has ended. Choose a plan to start again.',
  cancelled: 'Purchase canceled. You were not charged.',
  pending: 'Your purchase is waiting for approval. Plus unlocks when the store confirms it.',
  nothingToRestore: 'This store account has no subscription to restore.',
};

export function StoreMessage({
  request,
}: {
  request: { isError: boolean; data?: StoreOutcome };
}): ReactNode {
  if (request.isError) {
    return (
      <Failure message="The store couldn’t finish that. Check your connection and try again." />
    );
  }
  return request.data && <AppText role="alert">{MESSAGES[request.data]}</AppText>;
}
