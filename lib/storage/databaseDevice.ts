import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createDatabase, type Database } from './database';

/** Opens the file at the first query, so that a failure to open reaches the startup screen. */
export function createDeviceDatabase(): Database {
  let file: SQLiteDatabase | undefined;

  async function open(): Promise<SQLiteDatabase> {
    file ??= await openDatabaseAsync('daylark.db');
    return file;
  }

  return createDatabase({
    all: async (query, values = []) => (await open()).getAllAsync(query, values),
    run: async (query, values = []) => {
      await (await open()).runAsync(query, values);
    },
    script: async (statements) => (await open()).execAsync(statements),
  });
}
