import type { Database } from './database';
import { MIGRATIONS } from './migrations';

export class NewerFormatError extends Error {}

export async function prepareDatabase(
  database: Database,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const [{ user_version: format }] = await database.all<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (format > migrations.length) throw new NewerFormatError(`The log is in format ${format}`);

  // SQLite forgets the last two each time the file is opened.
  await database.script(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
  );

  for (let next = format + 1; next <= migrations.length; next++) {
    await database.transaction(async (transaction) => {
      await transaction.script(migrations[next - 1]);
      await transaction.script(`PRAGMA user_version = ${next}`);
    });
  }
}
