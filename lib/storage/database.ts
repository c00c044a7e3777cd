import { createQueue } from './queue';

export type SqlValue = string | number | null;

/** What a query runs on: the database, or a transaction of it. */
export type Sql = {
  all: <Row>(query: string, values?: SqlValue[]) => Promise<Row[]>;
  run: (query: string, values?: SqlValue[]) => Promise<void>;
  /** Several statements at once, with no values. */
  script: (statements: string) => Promise<void>;
};

export type Database = Sql & {
  transaction: <Result>(work: (transaction: Sql) => Promise<Result>) => Promise<Result>;
};

/** What every write needs. */
export type Storage = { database: Database; now: () => number; newId: () => string };

/** Everything goes through one queue, so that no query strays into another's transaction. */
export function createDatabase(connection: Sql): Database {
  const enqueue = createQueue();
  return {
    all: (query, values) => enqueue(() => connection.all(query, values)),
    run: (query, values) => enqueue(() => connection.run(query, values)),
    script: (statements) => enqueue(() => connection.script(statements)),
    transaction: (work) => enqueue(() => runTransaction(connection, work)),
  };
}

async function runTransaction<Result>(
  connection: Sql,
  work: (transaction: Sql) => Promise<Result>,
): Promise<Result> {
  await connection.script('BEGIN IMMEDIATE');
  try {
    const result = await work(connection);
    await connection.script('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and a second ROLLBACK would hide the cause.
    await connection.script('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Deleted text stays readable in the write-ahead log until that is emptied. */
export function emptyWriteAheadLog(database: Database): Promise<void> {
  return database.script('PRAGMA wal_checkpoint(TRUNCATE)');
}
