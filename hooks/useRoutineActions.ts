import type { Plan, PlanFields } from '../lib/routines/plan';
import type { PlanItem } from '../lib/routines/planItem';
import { reopenItem, skipItem } from '../lib/routines/planItemsDb';
import { deletePlan, savePlan } from '../lib/routines/savePlan';
import { bestEffort } from '../lib/storage/bestEffort';
import { useLogChanged } from './useLog';
import { useServices } from './useServices';

type RoutineActions = {
  save: (childId: string, fields: PlanFields, previous?: Plan) => Promise<void>;
  remove: (plan: Plan) => Promise<void>;
  skip: (item: PlanItem) => Promise<void>;
  undo: (item: PlanItem) => Promise<void>;
};

export function useRoutineActions(): RoutineActions {
  const services = useServices();
  const logChanged = useLogChanged();

  async function refreshAfter(write: Promise<unknown>): Promise<void> {
    await write;
    logChanged({ affectsReminders: true });
  }

  return {
    save: (childId, fields, previous) =>
      refreshAfter(savePlan(services, childId, fields, previous)),
    remove: (plan) => refreshAfter(deletePlan(services, plan.id)),
    skip: async (item) => {
      await refreshAfter(skipItem(services.database, item.id));
      void bestEffort(services.system.vibrate());
    },
    undo: (item) => refreshAfter(reopenItem(services.database, item.id)),
  };
}
