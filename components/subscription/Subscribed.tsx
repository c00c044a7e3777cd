import type { ReactNode } from 'react';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useServices';
import { dateAt } from '../../lib/time/dates';
import { formatDate } from '../../lib/time/timeWords';
import { AppText } from '../AppText';
import { Button } from '../Buttons';

export function Subscribed(): ReactNode {
  const { system } = useServices();
  const today = useToday();
  const expiresAt = useAppState((state) => state.entitlement?.expiresAt);
  const until =
    expiresAt && dateAt(expiresAt) >= today
      ? ` This period runs to ${formatDate(dateAt(expiresAt), 'withYear')}.`
      : '';
  return (
    <>
      <AppText>You have Daylark Plus.{until}</AppText>
      <Button tone="plain" label="Manage subscription" onPress={system.openSubscriptions} />
    </>
  );
}
