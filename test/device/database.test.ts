import { openDatabaseAsync } from 'expo-sqlite';
import { createDeviceDatabase } from '../../lib/storage/databaseDevice';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() =>
  openDatabaseAsync.mockReset().mockResolvedValue({ getAllAsync: async () => ['row'] }),
);

test('queries made at once share one connection', async () => {
  const database = createDeviceDatabase();

  await Promise.all([database.all('SELECT 1'), database.all('SELECT 2')]);

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('a file that failed to open is tried again', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('Disk full'));
  const database = createDeviceDatabase();
  await expect(database.all('SELECT 1')).rejects.toThrow();

  expect(await database.all('SELECT 1')).toEqual(['row']);
});
