import type { Child } from '../children/child';
import { listChildren } from '../children/childrenDb';
import type { Entitlement } from '../subscription/entitlement';
import { readCachedEntitlement } from '../subscription/entitlementCache';
import type { Database } from './database';
import { prepareDatabase } from './prepareDatabase';
import { readSettings, type Settings, type SettingsStore } from './settings';

export type Launch = { children: Child[]; settings: Settings; entitlement: Entitlement | null };

/** All that the first screen waits for. It rejects rather than pass off a failure as an empty log. */
export async function launch(services: {
  database: Database;
  settings: SettingsStore;
}): Promise<Launch> {
  await prepareDatabase(services.database);
  const children = await listChildren(services.database);
  const settings = await readSettings(services.settings);
  return {
    children,
    // An iPhone's backup holds the database but not the settings.
    settings: { ...settings, onboardingDone: settings.onboardingDone || children.length > 0 },
    entitlement: await readCachedEntitlement(services.settings),
  };
}
