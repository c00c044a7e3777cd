import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Child } from '../lib/children/child';
import type { Launch } from '../lib/storage/launch';
import type { Locale } from '../lib/text/locale';
import { dateAt, type LocalDate } from '../lib/time/dates';
import type { Services } from './useServices';

/** What every screen needs at once, without waiting for a query. */
type AppState = Launch & {
  /** Good to the half minute. It turns the date over; forms read the clock itself. */
  now: number;
  locale: Locale;
  openForms: number;
};

export type AppStore = StoreApi<AppState>;

export const AppStoreContext = createContext<AppStore | null>(null);

export function createAppStore(launched: Launch, services: Services): AppStore {
  return createStore(() => ({
    ...launched,
    now: services.now(),
    locale: services.readLocale(),
    openForms: 0,
  }));
}

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStore was called before launch');
  return store;
}

export function useAppState<Selected>(select: (state: AppState) => Selected): Selected {
  return useStore(useAppStore(), select);
}

export function useToday(): LocalDate {
  return useAppState((state) => dateAt(state.now));
}

export function useLocale(): Locale {
  return useAppState((state) => state.locale);
}

export function useChildren(): Child[] {
  return useAppState((state) => state.children);
}

/** Falls to the first child when the one that the settings name is gone. */
export function useActiveChild(): Child | undefined {
  return useAppState(
    ({ children, settings }) =>
      children.find((child) => child.id === settings.activeChildId) ?? children[0],
  );
}
