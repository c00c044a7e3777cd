import { useEffect, useState } from 'react';
import { eraseLeftovers } from '../lib/children/erase';
import { refreshReminders } from '../lib/routines/refreshReminders';
import { bestEffort } from '../lib/storage/bestEffort';
import { MINUTE } from '../lib/time/loggedTime';
import { useAppState, useAppStore, useLocale } from './useAppState';
import { useForeground } from './useForeground';
import { useServices } from './useServices';
import { useCheckEntitlement } from './useSubscription';

/** Keeps the date, the reminders and the subscription current. No screen waits for any of it. */
export function useUpkeep(): void {
  const services = useServices();
  const store = useAppStore();
  const checkEntitlement = useCheckEntitlement();

  useEffect(() => {
    // This refreshes the reminders too.
    void bestEffort(eraseLeftovers(services));
  }, [services]);

  useEffect(() => {
    void checkEntitlement();
    return services.billing.onChange(checkEntitlement);
  }, [services, checkEntitlement]);

  useEffect(() => {
    const timer = setInterval(() => store.setState({ now: services.now() }), MINUTE / 2);
    return () => clearInterval(timer);
  }, [services, store]);

  useForeground(() => {
    store.setState({ now: services.now(), locale: services.readLocale() });
    void bestEffort(refreshReminders(services));
    void checkEntitlement();
  });

  useRestartInNewZone();
}

/** Date can keep the old offset after the phone changes zone, until the app is started again. */
function useRestartInNewZone(): void {
  const { system } = useServices();
  const { timeZone } = useLocale();
  const [zoneAtLaunch] = useState(timeZone);
  const hasOpenForm = useAppState((state) => state.openForms > 0);

  useEffect(() => {
    if (timeZone !== zoneAtLaunch && !hasOpenForm) void bestEffort(system.restart());
  }, [timeZone, zoneAtLaunch, hasOpenForm, system]);
}
