export type SettingsStore = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
};

export type Settings = { onboardingDone: boolean; activeChildId: string | null };

export const FIRST_RUN_SETTINGS: Settings = { onboardingDone: false, activeChildId: null };

const SETTINGS_KEY = 'daylark.settings';

export async function readSettings(store: SettingsStore): Promise<Settings> {
  const stored = await store.getItem(SETTINGS_KEY);
  return stored === null ? FIRST_RUN_SETTINGS : JSON.parse(stored);
}

export function writeSettings(store: SettingsStore, settings: Settings): Promise<void> {
  return store.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
