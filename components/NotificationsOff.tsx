import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NOTIFICATIONS_OFF } from '../constants/notices';
import { useServices } from '../hooks/useServices';
import type { Permission } from '../lib/routines/reminders';
import { AppText } from './AppText';
import { LinkButton } from './Buttons';

type Props = { permission: Permission | undefined; ask: () => void };

/** Shown wherever a reminder is wanted and cannot be delivered. */
export function NotificationsOff({ permission, ask }: Props): ReactNode {
  const { system } = useServices();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <View>
      <AppText role="alert">{NOTIFICATIONS_OFF}</AppText>
      {permission === 'notAsked' && <LinkButton label="Allow notifications" onPress={ask} />}
      <LinkButton label="Open system settings" onPress={system.openSettings} />
    </View>
  );
}
