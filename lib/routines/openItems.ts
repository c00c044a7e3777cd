import type { Storage } from '../storage/database';
import type { LocalDate } from '../time/dates';
import { isDueOn } from './plan';
import type { PlanItem } from './planItem';
import { insertItem, listItems } from './planItemsDb';
import { listPlans } from './plansDb';

/** The date's items. Any that are due and do not exist yet are made first. */
export function openItems(
  { database, newId }: Storage,
  childId: string,
  date: LocalDate,
): Promise<PlanItem[]> {
  return database.transaction(async (transaction) => {
    const plans = await listPlans(transaction, childId);
    const items = await listItems(transaction, childId, date);
    const missing = plans.filter(
      (plan) => !items.some((item) => item.planId === plan.id) && isDueOn(plan, date),
    );
    if (missing.length === 0) return items;

    for (const plan of missing) await insertItem(transaction, newId(), plan, date);
    return listItems(transaction, childId, date);
  });
}
