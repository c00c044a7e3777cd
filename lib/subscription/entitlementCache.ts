import type { SettingsStore } from '../storage/settings';
import type { Entitlement } from './entitlement';

const ENTITLEMENT_KEY = 'daylark.entitlement';

export async function readCachedEntitlement(store: SettingsStore): Promise<Entitlement | null> {
  return JSON.parse((await store.getItem(ENTITLEMENT_KEY)) ?? 'null');
}

export function cacheEntitlement(store: SettingsStore, entitlement: Entitlement): Promise<void> {
  return store.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}
