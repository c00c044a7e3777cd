import type { ChildProfile } from '../lib/children/child';
import { deleteChildRows, listChildren, writeChild } from '../lib/children/childrenDb';
import { eraseLeftovers } from '../lib/children/erase';
import type { Sql } from '../lib/storage/database';
import { FIRST_RUN_SETTINGS } from '../lib/storage/settings';
import { useAppStore } from './useAppState';
import { useChangeSettings } from './useChangeSettings';
import { useLogChanged } from './useLog';
import { useServices } from './useServices';

type ChildActions = {
  save: (profile: ChildProfile, id?: string) => Promise<void>;
  remove: (ids: string[]) => Promise<void>;
  removeEverything: () => Promise<void>;
};

export function useChildActions(): ChildActions {
  const services = useServices();
  const store = useAppStore();
  const changeSettings = useChangeSettings();
  const logChanged = useLogChanged();

  async function changeChildren(write: (transaction: Sql) => Promise<void>): Promise<void> {
    const children = await services.database.transaction(async (transaction) => {
      await write(transaction);
      return listChildren(transaction);
    });
    store.setState({ children });
  }

  async function remove(ids: string[]): Promise<void> {
    await changeChildren((transaction) => deleteChildRows(transaction, ids));
    // A failure here is reported, since photos may remain. Trying again, or the next launch, ends it.
    await eraseLeftovers(services);
  }

  return {
    save: async (profile, id = services.newId()) => {
      await changeChildren((transaction) =>
        writeChild(transaction, { ...profile, id }, services.now()),
      );
      changeSettings({ activeChildId: id });
      logChanged({ affectsReminders: true });
    },
    remove,
    removeEverything: async () => {
      await remove(store.getState().children.map((child) => child.id));
      changeSettings(FIRST_RUN_SETTINGS);
    },
  };
}
