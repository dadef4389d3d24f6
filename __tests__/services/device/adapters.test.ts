import { getDocumentAsync } from 'expo-document-picker';
import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createDocumentPicker } from '../../../src/services/device/documentPicker';
import { createHaptics } from '../../../src/services/device/haptics';
import { createPrinter } from '../../../src/services/device/printer';
import { createSharing } from '../../../src/services/device/sharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('the picker accepts any file type', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///copy' }] });

  expect(await createDocumentPicker().pickFile()).toBe('file:///copy');
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('a cancelled picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createDocumentPicker().pickFile()).toBeNull();
});

test('a shared file has a matching MIME type and UTI', async () => {
  await createSharing().shareFile({ uri: 'file:///a.csv', name: 'a.csv', type: 'csv' });

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///a.csv',
    expect.objectContaining({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
  );
});

test('the printer asks for A4 at 100% text size', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///a.pdf' });

  await createPrinter().printToFile('<p>');

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

describe('when a print job hangs', () => {
  let outcomes;

  beforeEach(() => {
    printToFileAsync
      .mockReturnValueOnce(new Promise(() => undefined))
      .mockResolvedValue({ uri: 'file:///b.pdf' });
    const printer = createPrinter();
    outcomes = Promise.allSettled([printer.printToFile('a'), printer.printToFile('b')]);
  });

  test('the next job waits', async () => {
    await jest.advanceTimersByTimeAsync(29_000);

    expect(printToFileAsync).toHaveBeenCalledTimes(1);
  });

  test('it times out and the next job runs', async () => {
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await outcomes).toMatchObject([
      { reason: { name: 'TimeoutError' } },
      { value: 'file:///b.pdf' },
    ]);
  });
});

test('haptics on Android use only the call that needs no permission', () => {
  createHaptics().play('refusal');

  const callCounts = [performAndroidHapticsAsync, notificationAsync].map(
    ({ mock }) => mock.calls.length,
  );
  expect(callCounts).toEqual(Platform.OS === 'android' ? [1, 0] : [0, 1]);
});
