import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { devicePdfSharing } from '../../lib/report/pdfSharingDevice';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const summary = {
  html: '<p>Summary</p>',
  fileName: 'Daylark-Mina.pdf',
  paper: { width: 612, height: 792 },
};
const printed = new File(Paths.cache, 'Print', 'random.pdf');

beforeEach(async () => {
  await devicePdfSharing.sweep();
  printed.create({ intermediates: true });
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  shareAsync.mockReset();
});

function sharedFile() {
  return new File(shareAsync.mock.calls[0][0]);
}

test('the PDF is shared under its readable name', async () => {
  await devicePdfSharing.share(summary);

  expect(sharedFile().name).toBe('Daylark-Mina.pdf');
});

test('only Android keeps the PDF after the sheet closes', async () => {
  await devicePdfSharing.share(summary);

  expect(sharedFile().exists).toBe(Platform.OS === 'android');
});

test('a few minutes later no copy is left', async () => {
  await devicePdfSharing.share(summary);

  jest.advanceTimersByTime(5 * 60_000);

  expect([printed.exists, sharedFile().exists]).toEqual([false, false]);
});

test('no copy is left when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('No app to share with'));

  await expect(devicePdfSharing.share(summary)).rejects.toThrow();

  expect([printed.exists, sharedFile().exists]).toEqual([false, false]);
});

test('a sweep takes a PDF that is still waiting to be deleted', async () => {
  await devicePdfSharing.share(summary);

  await devicePdfSharing.sweep();

  expect(sharedFile().exists).toBe(false);
});
