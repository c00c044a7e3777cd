import type { Sql, SqlValue } from '../storage/database';
import { shiftDate, type DateRange, type LocalDate } from '../time/dates';
import { instantOf } from '../time/loggedTime';
import { ENTRY_TYPES, type Entry, type EntryType } from './entry';

/** An entry whose payload is still JSON text. */
type EntryRow<Type extends EntryType> = Entry<Type> & { payload: string };

async function selectEntries<Type extends EntryType>(
  sql: Sql,
  clauses: string,
  values: SqlValue[],
): Promise<Entry<Type>[]> {
  const rows = await sql.all<EntryRow<Type>>(
    `SELECT id, child_id AS childId, type, occurred_at AS occurredAt, date, instant, note, payload
     FROM entries ${clauses}`,
    values,
  );
  return rows.map((row) => Object.assign(row, { payload: JSON.parse(row.payload) }));
}

/** The entries dated in the range, in no promised order. */
export function listEntries(sql: Sql, childId: string, range: DateRange): Promise<Entry[]> {
  return listEntriesOfTypes(sql, childId, range, ENTRY_TYPES);
}

export function listEntriesOfTypes<Type extends EntryType>(
  sql: Sql,
  childId: string,
  range: DateRange,
  types: readonly Type[],
): Promise<Entry<Type>[]> {
  const placeholders = types.map(() => '?').join(', ');
  return selectEntries(
    sql,
    `WHERE child_id = ? AND type IN (${placeholders}) AND date BETWEEN ? AND ?`,
    [childId, ...types, range.from, range.to],
  );
}

/** Newest first. */
export function listLatestOfType<Type extends EntryType>(
  sql: Sql,
  childId: string,
  type: Type,
  limit: number,
): Promise<Entry<Type>[]> {
  return selectEntries(
    sql,
    'WHERE child_id = ? AND type = ? ORDER BY date DESC, instant DESC LIMIT ?',
    [childId, type, limit],
  );
}

type EntryCursor = Pick<Entry, 'instant' | 'id'>;

/** Starts the pages at the last moment at which it is still that date anywhere. */
export function cursorAfter(date: LocalDate): EntryCursor {
  return { instant: instantOf(`${shiftDate(date, 1)}T00:00:00-12:00`), id: '' };
}

/** One page of the log up to a date, newest first. */
export function listEntriesBefore(
  sql: Sql,
  childId: string,
  { lastDate, cursor, limit }: { lastDate: LocalDate; cursor: EntryCursor; limit: number },
): Promise<Entry[]> {
  return selectEntries(
    sql,
    'WHERE child_id = ? AND date <= ? AND (instant, id) < (?, ?) ORDER BY instant DESC, id DESC LIMIT ?',
    [childId, lastDate, cursor.instant, cursor.id, limit],
  );
}

export async function findEntry(sql: Sql, childId: string, id: string): Promise<Entry | null> {
  const [entry] = await selectEntries(sql, 'WHERE id = ? AND child_id = ?', [id, childId]);
  return entry ?? null;
}

export async function findLastSavedEntry(sql: Sql, childId: string): Promise<Entry | null> {
  const [entry] = await selectEntries(
    sql,
    'WHERE child_id = ? ORDER BY updated_at DESC, rowid DESC LIMIT 1',
    [childId],
  );
  return entry ?? null;
}

/** The instant of the child's first entry, or null while there is none. */
export async function findLoggingStart(sql: Sql, childId: string): Promise<number | null> {
  const [{ start }] = await sql.all<{ start: number | null }>(
    'SELECT MIN(instant) AS start FROM entries WHERE child_id = ?',
    [childId],
  );
  return start;
}

export function writeEntry(sql: Sql, entry: Entry, now: number): Promise<void> {
  const { id, childId, type, occurredAt, date, instant, note, payload } = entry;
  return sql.run(
    `INSERT INTO entries
       (id, child_id, type, occurred_at, date, instant, note, payload, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET occurred_at = excluded.occurred_at, date = excluded.date,
       instant = excluded.instant, note = excluded.note, payload = excluded.payload,
       updated_at = excluded.updated_at`,
    [id, childId, type, occurredAt, date, instant, note, JSON.stringify(payload), now, now],
  );
}

/** A plan item that the entry confirmed returns to pending, by its foreign key. */
export function deleteEntryRow(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM entries WHERE id = ?', [id]);
}
