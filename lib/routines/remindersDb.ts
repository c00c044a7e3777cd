import type { Sql } from '../storage/database';

export async function listReminderIds(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ id: string }>('SELECT id FROM scheduled_reminders');
  return rows.map((row) => row.id);
}

export function addReminderIds(sql: Sql, ids: string[]): Promise<void> {
  return sql.run('INSERT OR IGNORE INTO scheduled_reminders (id) SELECT value FROM json_each(?)', [
    JSON.stringify(ids),
  ]);
}

export function removeReminderIds(sql: Sql, ids: string[]): Promise<void> {
  return sql.run('DELETE FROM scheduled_reminders WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
