import { bestEffort } from '../lib/storage/bestEffort';
import { writeSettings, type Settings } from '../lib/storage/settings';
import { useAppStore } from './useAppState';
import { useServices } from './useServices';

/** Takes effect at once. If it cannot be stored, the next launch opens on another child at worst. */
export function useChangeSettings(): (change: Partial<Settings>) => void {
  const services = useServices();
  const store = useAppStore();
  return (change) => {
    const settings = { ...store.getState().settings, ...change };
    store.setState({ settings });
    void bestEffort(writeSettings(services.settings, settings));
  };
}
