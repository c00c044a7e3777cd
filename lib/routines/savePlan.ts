import type { Storage } from '../storage/database';
import { dateAt } from '../time/dates';
import { hasSameSchedule, type Plan, type PlanFields } from './plan';
import { deletePendingItems } from './planItemsDb';
import { deletePlanRow, writePlan } from './plansDb';

/** Pending items from today on are dropped, to be made afresh when their date is next opened. */
export function savePlan(
  { database, now, newId }: Storage,
  childId: string,
  fields: PlanFields,
  previous?: Plan,
): Promise<void> {
  const today = dateAt(now());
  const appliesFrom = previous && hasSameSchedule(previous, fields) ? previous.appliesFrom : today;
  const plan = { ...fields, id: previous?.id ?? newId(), childId, appliesFrom };
  return database.transaction(async (transaction) => {
    await deletePendingItems(transaction, plan.id, today);
    await writePlan(transaction, plan);
  });
}

export function deletePlan({ database, now }: Storage, planId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await deletePendingItems(transaction, planId, dateAt(now()));
    await deletePlanRow(transaction, planId);
  });
}
