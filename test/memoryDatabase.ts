import initSqlJs from 'sql.js';
import { createDatabase, type Database, type SqlValue } from '../lib/storage/database';

export type MemoryDatabase = Database & {
  /** Runs before each statement, to fail it, delay it or note it. */
  intercept: (interceptor: Interceptor | null) => void;
  failOn: (pattern: RegExp) => void;
  /** The bytes of the file. This closes and reopens it. */
  toFile: () => Uint8Array;
};

type Interceptor = (query: string, values: SqlValue[]) => unknown;

/** Real SQLite, behind the app's own queue and transactions. */
export async function openMemoryDatabase(file?: Uint8Array): Promise<MemoryDatabase> {
  const sqlite = new (await initSqlJs()).Database(file);
  let interceptor: Interceptor | null = null;

  const database = createDatabase({
    all: async <Row>(query: string, values: SqlValue[] = []) => {
      await interceptor?.(query, values);
      const [{ columns, values: rows } = { columns: [], values: [] }] = sqlite.exec(query, values);
      return rows.map((row) => asObject(columns, row) as Row);
    },
    run: async (query, values = []) => {
      await interceptor?.(query, values);
      sqlite.run(query, values);
    },
    script: async (statements) => {
      await interceptor?.(statements, []);
      sqlite.exec(statements);
    },
  });

  return {
    ...database,
    intercept: (next) => {
      interceptor = next;
    },
    failOn: (pattern) => {
      interceptor = (query) => {
        if (pattern.test(query)) throw new Error('database or disk is full');
      };
    },
    toFile: () => sqlite.export(),
  };
}

function asObject(columns: string[], row: unknown[]): Record<string, unknown> {
  const object: Record<string, unknown> = {};
  for (let index = 0; index < columns.length; index++) object[columns[index]] = row[index];
  return object;
}
