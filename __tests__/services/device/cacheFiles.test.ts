/** Runs on the in-memory file system that expo-file-system ships for Jest. */
import { File, Paths } from 'expo-file-system';

import { createCacheFiles } from '../../../src/services/device/cacheFiles';

const files = createCacheFiles();
const exportUri = files.getExportUri('report.csv');

async function readText(uri) {
  return Buffer.from(await files.readBytes(uri)).toString();
}

beforeEach(() => files.clearCache());

test('a second write replaces the first', async () => {
  await files.writeText(exportUri, 'a longer first text');
  await files.writeText(exportUri, '週次');

  expect(await readText(exportUri)).toBe('週次');
});

test('a move overwrites its target', async () => {
  const printedUri = new File(Paths.cache, 'Print', 'output.pdf').uri;
  await files.writeText(printedUri, 'new');
  await files.writeText(exportUri, 'old');

  await files.move(printedUri, exportUri);

  expect(await readText(exportUri)).toBe('new');
});

test('deleting a missing file succeeds', async () => {
  await expect(files.delete(exportUri)).resolves.toBeUndefined();
});

test.each(['Exports', 'Print', 'DocumentPicker'])(
  'clearCache empties %s',
  async (directoryName) => {
    const { uri } = new File(Paths.cache, directoryName, 'file');
    await files.writeText(uri, 'text');

    await files.clearCache();

    expect(new File(uri).exists).toBe(false);
  },
);
