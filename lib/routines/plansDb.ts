import type { Sql, SqlValue } from '../storage/database';
import type { Plan } from './plan';

type PlanRow = Omit<Plan, 'weekdays' | 'reminderOn' | 'active'> & {
  weekdays: string;
  reminderOn: number;
  active: number;
};

async function selectPlans(sql: Sql, where: string, values: SqlValue[]): Promise<Plan[]> {
  const rows = await sql.all<PlanRow>(
    `SELECT id, child_id AS childId, title, entry_type AS entryType, time_of_day AS timeOfDay,
       weekdays, reminder_on AS reminderOn, reminder_lead_min AS reminderLeadMin, active,
       applies_from AS appliesFrom
     FROM plans ${where} ORDER BY time_of_day, rowid`,
    values,
  );
  return rows.map((row) => ({
    ...row,
    weekdays: JSON.parse(row.weekdays),
    reminderOn: row.reminderOn === 1,
    active: row.active === 1,
  }));
}

export function listPlans(sql: Sql, childId: string): Promise<Plan[]> {
  return selectPlans(sql, 'WHERE child_id = ?', [childId]);
}

export function listEveryChildsPlans(sql: Sql): Promise<Plan[]> {
  return selectPlans(sql, '', []);
}

export function writePlan(sql: Sql, plan: Plan): Promise<void> {
  return sql.run(
    `INSERT INTO plans (id, child_id, title, entry_type, time_of_day, weekdays, reminder_on,
       reminder_lead_min, active, applies_from)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET title = excluded.title, entry_type = excluded.entry_type,
       time_of_day = excluded.time_of_day, weekdays = excluded.weekdays,
       reminder_on = excluded.reminder_on, reminder_lead_min = excluded.reminder_lead_min,
       active = excluded.active, applies_from = excluded.applies_from`,
    [
      plan.id,
      plan.childId,
      plan.title,
      plan.entryType,
      plan.timeOfDay,
      JSON.stringify(plan.weekdays),
      Number(plan.reminderOn),
      plan.reminderLeadMin,
      Number(plan.active),
      plan.appliesFrom,
    ],
  );
}

export function deletePlanRow(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM plans WHERE id = ?', [id]);
}
