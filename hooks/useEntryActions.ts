import type { Entry } from '../lib/entries/entry';
import { deleteEntry, saveEntry, type EntryToSave } from '../lib/entries/saveEntry';
import { bestEffort } from '../lib/storage/bestEffort';
import { useLogChanged } from './useLog';
import { useServices } from './useServices';

type EntryActions = {
  save: (toSave: EntryToSave) => Promise<void>;
  remove: (entry: Entry) => Promise<void>;
};

export function useEntryActions(): EntryActions {
  const services = useServices();
  const logChanged = useLogChanged();
  return {
    save: async (toSave) => {
      await saveEntry(services, toSave);
      const confirmedAnItem = toSave.planItemId !== undefined;
      if (confirmedAnItem) void bestEffort(services.system.vibrate());
      logChanged({ affectsReminders: confirmedAnItem });
    },
    remove: async (entry) => {
      await deleteEntry(services, entry);
      logChanged({ affectsReminders: true });
    },
  };
}
