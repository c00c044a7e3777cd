import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Buttons';
import { Avatar, ChildSwitcher } from '../../components/ChildSwitcher';
import { DeleteButton } from '../../components/DeleteButton';
import { Row } from '../../components/Row';
import { Column, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { LegalRows } from '../../components/subscription/LegalRows';
import { StoreMessage } from '../../components/subscription/StoreMessage';
import { Subscribed } from '../../components/subscription/Subscribed';
import { PLUS_LOOK, ROUTINES_LOOK } from '../../constants/looks';
import { BACKUPS, DISCLAIMER, NOTIFICATIONS_OFF, STAYS_ON_PHONE } from '../../constants/notices';
import { colors } from '../../constants/theme';
import { useChildren } from '../../hooks/useAppState';
import { useChildActions } from '../../hooks/useChildActions';
import { useNavigator } from '../../hooks/useNavigator';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { useServices } from '../../hooks/useServices';
import { useIsSubscribed, useStoreRequest } from '../../hooks/useSubscription';
import type { Permission } from '../../lib/routines/reminders';

const PERMISSION_WORDS: Record<Permission, string> = {
  granted: 'Allowed',
  denied: NOTIFICATIONS_OFF,
  notAsked: 'Off. Daylark asks when you turn on a reminder',
};

export function SettingsScreen(): ReactNode {
  const { system } = useServices();
  const { removeEverything } = useChildActions();
  return (
    <Screen title="Settings" aside={<ChildSwitcher />}>
      <Column>
        <ChildrenSection />
        <RoutinesSection />
        <SubscriptionSection />
        <Section icon="lock-closed" color={colors.sleep} title="Your data">
          <AppText>{STAYS_ON_PHONE}</AppText>
          <AppText variant="quiet">{BACKUPS}</AppText>
          <DeleteButton
            label="Delete all data"
            warning="This removes every child, entry, routine and photo from this phone, for good. A subscription is not affected."
            wordToType="DELETE"
            onDelete={removeEverything}
          />
        </Section>
        <Section
          icon="medkit"
          color={colors.behavior}
          title="About Daylark"
          aside={`Version ${system.appVersion}`}
        >
          <AppText>{DISCLAIMER}</AppText>
          <LegalRows />
        </Section>
      </Column>
    </Screen>
  );
}

function ChildrenSection(): ReactNode {
  const navigator = useNavigator();
  const children = useChildren();
  return (
    <Section icon="people" color={colors.primary} title="Children">
      {children.map((child) => (
        <Row
          key={child.id}
          title={child.name}
          aria-label={`Edit ${child.name}`}
          leading={<Avatar child={child} />}
          onPress={() => navigator.navigate('Child', { child })}
        />
      ))}
      <Button tone="plain" label="Add a child" onPress={() => navigator.navigate('Child')} />
    </Section>
  );
}

function RoutinesSection(): ReactNode {
  const navigator = useNavigator();
  const { system } = useServices();
  const { permission } = useReminderPermission();
  return (
    <Section {...ROUTINES_LOOK} title="Routines and reminders">
      <Row title="Routines" onPress={() => navigator.navigate('Routines')} />
      <Row
        title="Notifications"
        detail={permission && PERMISSION_WORDS[permission]}
        endIcon="open-outline"
        onPress={system.openSettings}
      />
      {system.openAlarmSettings && (
        <Row
          title="Alarms & reminders"
          detail="Allow Daylark here, or a reminder may be up to an hour late"
          endIcon="open-outline"
          onPress={system.openAlarmSettings}
        />
      )}
    </Section>
  );
}

function SubscriptionSection(): ReactNode {
  const navigator = useNavigator();
  const isSubscribed = useIsSubscribed();
  const request = useStoreRequest();
  return (
    <Section {...PLUS_LOOK} title="Subscription">
      {isSubscribed ? (
        <Subscribed />
      ) : (
        <Row
          title="Daylark Plus"
          detail="Not subscribed"
          onPress={() => navigator.navigate('Paywall')}
        />
      )}
      <StoreMessage request={request} />
      <Button
        tone="plain"
        label="Restore purchases"
        busy={request.isPending}
        onPress={() => request.mutate('restore')}
      />
    </Section>
  );
}
