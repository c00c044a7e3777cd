/** Migration n takes a file from format n - 1 to format n. A released one is never edited. */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE children (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    birth_date TEXT,
    color TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );

  CREATE TABLE entries (
    id TEXT PRIMARY KEY NOT NULL,
    child_id TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    occurred_at TEXT NOT NULL,
    date TEXT NOT NULL,
    instant INTEGER NOT NULL,
    note TEXT,
    payload TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );
  CREATE INDEX entries_by_date ON entries (child_id, type, date, instant);
  CREATE INDEX entries_by_instant ON entries (child_id, instant, id);
  CREATE INDEX entries_by_save ON entries (child_id, updated_at);

  CREATE TABLE plans (
    id TEXT PRIMARY KEY NOT NULL,
    child_id TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    entry_type TEXT NOT NULL,
    time_of_day TEXT NOT NULL,
    weekdays TEXT NOT NULL,
    reminder_on INTEGER NOT NULL,
    reminder_lead_min INTEGER NOT NULL,
    active INTEGER NOT NULL,
    applies_from TEXT NOT NULL
  );

  CREATE TABLE plan_items (
    id TEXT PRIMARY KEY NOT NULL,
    plan_id TEXT REFERENCES plans (id) ON DELETE SET NULL,
    child_id TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    title TEXT NOT NULL,
    entry_type TEXT NOT NULL,
    time_of_day TEXT NOT NULL,
    skipped INTEGER NOT NULL DEFAULT 0,
    entry_id TEXT UNIQUE REFERENCES entries (id) ON DELETE SET NULL,
    state TEXT GENERATED ALWAYS AS (
      CASE WHEN entry_id IS NOT NULL THEN 'confirmed' WHEN skipped THEN 'skipped' ELSE 'pending' END
    ),
    UNIQUE (plan_id, date)
  );
  CREATE INDEX plan_items_by_date ON plan_items (child_id, date);

  CREATE TABLE scheduled_reminders (id TEXT PRIMARY KEY NOT NULL);
  `,
];
