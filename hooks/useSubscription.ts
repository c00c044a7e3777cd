import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { bestEffort } from '../lib/storage/bestEffort';
import type { StoreEntitlement } from '../lib/subscription/billing';
import { isUnlocked } from '../lib/subscription/entitlement';
import { cacheEntitlement } from '../lib/subscription/entitlementCache';
import { useAppState, useAppStore, type AppStore } from './useAppState';
import { useServices, type Services } from './useServices';

export type StoreOutcome = 'active' | 'expired' | 'cancelled' | 'pending' | 'nothingToRestore';

export function useIsSubscribed(): boolean {
  return useAppState(({ entitlement, now }) => isUnlocked(entitlement, now));
}

/** When the store cannot be reached, its last answer stands until that runs out. */
export function useCheckEntitlement(): () => Promise<void> {
  const services = useServices();
  const store = useAppStore();
  return useCallback(async () => {
    const before = store.getState().entitlement;
    const answer = await services.billing.getEntitlement().catch(() => null);
    // A slow "not subscribed" must not undo a purchase that was made while it was on its way.
    const wasOvertaken = store.getState().entitlement !== before;
    if (answer && (answer.active || !wasOvertaken)) accept(answer, services, store);
  }, [services, store]);
}

export type StoreRequest = { buy: string } | 'restore';

export function useStoreRequest(): UseMutationResult<StoreOutcome, Error, StoreRequest> {
  const services = useServices();
  const store = useAppStore();
  const { billing } = services;
  return useMutation({
    mutationFn: async (request): Promise<StoreOutcome> => {
      const answer = await (request === 'restore'
        ? billing.restore()
        : billing.purchase(request.buy));
      if (answer === null) return 'nothingToRestore';
      if (answer === 'cancelled' || answer === 'pending') return answer;
      accept(answer, services, store);
      return answer.active ? 'active' : 'expired';
    },
  });
}

function accept(answer: StoreEntitlement, services: Services, store: AppStore): void {
  const entitlement = { ...answer, lastCheckedAt: services.now() };
  store.setState({ entitlement });
  void bestEffort(cacheEntitlement(services.settings, entitlement));
}
