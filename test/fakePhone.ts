import { createFakeBilling } from '../dev/billing.fake';
import { writeChild } from '../lib/children/childrenDb';
import { listEntries, writeEntry } from '../lib/entries/entriesDb';
import { inTimeOrder } from '../lib/entries/entry';
import { writePlan } from '../lib/routines/plansDb';
import { prepareDatabase } from '../lib/storage/prepareDatabase';
import { instant, LOCALE, MINA } from './builders';
import { openMemoryDatabase } from './memoryDatabase';
import { createFakePhotos } from './photos.fake';
import { createFakeReminders } from './reminders.fake';

/** The services of a phone that holds these records: real SQLite, and fakes for the rest. */
export async function fakePhone({
  children = [MINA],
  entries = [],
  plans = [],
  now = 'Sun 12:00',
  permission = 'granted',
  locale = {},
} = {}) {
  const database = await openMemoryDatabase();
  await prepareDatabase(database);
  for (const child of children) await writeChild(database, child, 0);
  for (const entry of entries) await writeEntry(database, entry, entry.instant);
  for (const plan of plans) await writePlan(database, plan);

  const stored = new Map();
  let clock = instant(now);
  let ids = 0;

  const phone = {
    database,
    now: () => clock,
    newId: () => `id-${++ids}`,
    readLocale: () => phone.locale,
    settings: {
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
    },
    billing: createFakeBilling(() => clock),
    reminders: createFakeReminders(permission),
    photos: createFakePhotos(),
    pdf: { share: asyncSpy(), sweep: asyncSpy() },
    system: {
      appVersion: '1.0.0',
      vibrate: asyncSpy(),
      restart: asyncSpy(),
      openSettings: asyncSpy(),
      openAlarmSettings: null,
      openSubscriptions: asyncSpy(),
    },

    locale: { ...LOCALE, ...locale },
    setClock: (text) => {
      clock = instant(text);
    },
    storedEntries: async (child = MINA) =>
      inTimeOrder(await listEntries(database, child.id, { from: '0000', to: '9999' })),
  };
  return phone;
}

function asyncSpy() {
  return jest.fn(async () => undefined);
}

/** For a test in which the app is meant to log a failure and carry on. */
export function expectWarnings() {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
}
