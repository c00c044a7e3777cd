import { readFileSync } from 'node:fs';
import { listChildren } from '../../../lib/children/childrenDb';
import { listEntries } from '../../../lib/entries/entriesDb';
import { inTimeOrder } from '../../../lib/entries/entry';
import { listItems } from '../../../lib/routines/planItemsDb';
import { listPlans } from '../../../lib/routines/plansDb';
import { prepareDatabase } from '../../../lib/storage/prepareDatabase';
import { MINA, MON, SUN } from '../../builders';
import written from '../../fixtures/format-1.json';
import { openMemoryDatabase } from '../../memoryDatabase';

// The file is what release 1.0.0 stored for the made-up records beside it. Never write it again.
describe('a file in format 1 opens with', () => {
  let database;

  beforeAll(async () => {
    database = await openMemoryDatabase(
      readFileSync(require.resolve('../../fixtures/format-1.db')),
    );
    await prepareDatabase(database);
  });

  test('every child', async () => {
    expect(await listChildren(database)).toMatchObject(written.children);
  });

  test('every entry', async () => {
    expect(inTimeOrder(await listEntries(database, MINA.id, { from: MON, to: SUN }))).toMatchObject(
      written.entries,
    );
  });

  test('every plan', async () => {
    expect(await listPlans(database, MINA.id)).toMatchObject(written.plans);
  });

  test('every plan item, in its state', async () => {
    expect(await listItems(database, MINA.id, MON)).toMatchObject(written.items);
  });
});
