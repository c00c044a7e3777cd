import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { formForItem, type FormRequest } from '../lib/entries/formRequest';
import { openItems } from '../lib/routines/openItems';
import type { PlanItem } from '../lib/routines/planItem';
import type { ReminderTarget } from '../lib/routines/reminders';
import { bestEffort } from '../lib/storage/bestEffort';
import { dateAt } from '../lib/time/dates';
import { useChangeSettings } from './useChangeSettings';
import type { Routes } from './useNavigator';
import { useServices } from './useServices';

export function useReminderTaps(
  navigation: NavigationContainerRef<Routes>,
  isReady: boolean,
): void {
  const services = useServices();
  const changeSettings = useChangeSettings();

  const open = useEffectEvent(async ({ childId, planId, date }: ReminderTarget) => {
    const item = (await openItems(services, childId, date)).find((each) => each.planId === planId);
    if (!item || isShowingFormOf(item, navigation)) return;
    changeSettings({ activeChildId: childId });
    // The reminder for 00:15 can come before midnight, while its item cannot be confirmed yet.
    const isFuture = date > dateAt(services.now());
    // Pushing keeps any form that was open, with what was typed in it, underneath.
    navigation.dispatch(
      isFuture ? StackActions.push('Day', { date }) : StackActions.push('Entry', formForItem(item)),
    );
  });

  useEffect(() => {
    if (isReady) return services.reminders.onTap((target) => void bestEffort(open(target)));
  }, [services, isReady]);
}

function isShowingFormOf(item: PlanItem, navigation: NavigationContainerRef<Routes>): boolean {
  const route = navigation.getCurrentRoute();
  if (route?.name !== 'Entry') return false;
  const { purpose } = route.params as FormRequest;
  return purpose.kind === 'confirm' && purpose.item.id === item.id;
}
