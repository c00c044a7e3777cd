import type { Sql, SqlValue } from '../storage/database';
import { Refusal } from '../storage/refusal';
import type { DateRange, LocalDate } from '../time/dates';
import type { Plan } from './plan';
import type { PlanItem } from './planItem';

function selectItems(sql: Sql, clauses: string, values: SqlValue[]): Promise<PlanItem[]> {
  return sql.all(
    `SELECT id, plan_id AS planId, child_id AS childId, date, title, entry_type AS entryType,
       time_of_day AS timeOfDay, state, entry_id AS entryId
     FROM plan_items ${clauses}`,
    values,
  );
}

export function listItems(sql: Sql, childId: string, date: LocalDate): Promise<PlanItem[]> {
  return selectItems(sql, 'WHERE child_id = ? AND date = ? ORDER BY time_of_day, title', [
    childId,
    date,
  ]);
}

/** Of every child. Naming the children lets the read use the index. */
export function listAnsweredItems(sql: Sql, { from, to }: DateRange): Promise<PlanItem[]> {
  return selectItems(
    sql,
    `WHERE child_id IN (SELECT id FROM children) AND date BETWEEN ? AND ? AND state != 'pending'`,
    [from, to],
  );
}

/** The latest confirmed item of the same plan and entry type. */
export async function findLastConfirmedLike(sql: Sql, item: PlanItem): Promise<PlanItem | null> {
  const [last] = await selectItems(
    sql,
    `WHERE plan_id = ? AND entry_type = ? AND state = 'confirmed' ORDER BY date DESC LIMIT 1`,
    [item.planId, item.entryType],
  );
  return last ?? null;
}

export function insertItem(sql: Sql, id: string, plan: Plan, date: LocalDate): Promise<void> {
  return sql.run(
    `INSERT INTO plan_items (id, plan_id, child_id, date, title, entry_type, time_of_day)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, plan.id, plan.childId, date, plan.title, plan.entryType, plan.timeOfDay],
  );
}

export async function confirmItem(
  sql: Sql,
  id: string,
  entryId: string,
  today: LocalDate,
): Promise<void> {
  const [item] = await selectItems(sql, 'WHERE id = ?', [id]);
  // Its plan was changed while the form was open. The entry is still worth keeping.
  if (!item) return;
  if (item.date > today) throw new Refusal('A future item can’t be confirmed.');
  if (item.state === 'confirmed') throw new Refusal('This item has been logged already.');
  await sql.run('UPDATE plan_items SET entry_id = ?, skipped = 0 WHERE id = ?', [entryId, id]);
}

export function skipItem(sql: Sql, id: string): Promise<void> {
  return sql.run(`UPDATE plan_items SET skipped = 1 WHERE id = ? AND state = 'pending'`, [id]);
}

/** The entry that confirmed it, if any, stays in the log. */
export function reopenItem(sql: Sql, id: string): Promise<void> {
  return sql.run('UPDATE plan_items SET entry_id = NULL, skipped = 0 WHERE id = ?', [id]);
}

export function deletePendingItems(sql: Sql, planId: string, from: LocalDate): Promise<void> {
  return sql.run(`DELETE FROM plan_items WHERE plan_id = ? AND date >= ? AND state = 'pending'`, [
    planId,
    from,
  ]);
}
