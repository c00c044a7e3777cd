import type { Sql } from '../storage/database';
import type { Child } from './child';

export function listChildren(sql: Sql): Promise<Child[]> {
  return sql.all(
    'SELECT id, name, birth_date AS birthDate, color FROM children ORDER BY created_at, rowid',
  );
}

export function writeChild(sql: Sql, child: Child, now: number): Promise<void> {
  return sql.run(
    `INSERT INTO children (id, name, birth_date, color, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, birth_date = excluded.birth_date,
       color = excluded.color, updated_at = excluded.updated_at`,
    [child.id, child.name, child.birthDate, child.color, now, now],
  );
}

/** Their entries, plans and plan items go too, by their foreign keys. */
export function deleteChildRows(sql: Sql, ids: string[]): Promise<void> {
  return sql.run('DELETE FROM children WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
