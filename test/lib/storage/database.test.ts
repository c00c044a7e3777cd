import { listChildren, writeChild } from '../../../lib/children/childrenDb';
import { MIGRATIONS } from '../../../lib/storage/migrations';
import { NewerFormatError, prepareDatabase } from '../../../lib/storage/prepareDatabase';
import { MINA, THEO } from '../../builders';
import { fakePhone } from '../../fakePhone';

test('a write made during a transaction that fails is not rolled back with it', async () => {
  const { database } = await fakePhone({ children: [] });

  await Promise.allSettled([
    database.transaction(async (transaction) => {
      await writeChild(transaction, MINA, 0);
      throw new Error('Failed midway');
    }),
    writeChild(database, THEO, 0),
  ]);

  expect(await listChildren(database)).toEqual([THEO]);
});

test('a migration that fails midway leaves the file as it was', async () => {
  const { database } = await fakePhone();

  await expect(
    prepareDatabase(database, [...MIGRATIONS, 'DELETE FROM children; NOT SQL']),
  ).rejects.toThrow();

  expect(await listChildren(database)).toEqual([MINA]);
  expect(await database.all('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

test('a file from a newer release is refused, and not wiped', async () => {
  const { database } = await fakePhone();
  await database.script('PRAGMA user_version = 999');

  await expect(prepareDatabase(database)).rejects.toThrow(NewerFormatError);

  expect(await listChildren(database)).toEqual([MINA]);
});
