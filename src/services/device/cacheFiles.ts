import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../types';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** expo-print and expo-document-picker write to the last two, on both platforms. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/** The system can empty the cache at any time, so each write creates its directory. */
function prepareTarget(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createCacheFiles(): Files {
  return {
    getExportUri: (fileName) => new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName).uri,
    writeText: async (uri, text) => prepareTarget(uri).write(text),
    move: async (sourceUri, targetUri) =>
      new File(sourceUri).move(prepareTarget(targetUri), { overwrite: true }),
    getSize: async (uri) => new File(uri).size,
    readBytes: async (uri) => new File(uri).bytes(),
    readBase64: async (uri) => new File(uri).base64(),
    delete: async (uri) => deleteIfPresent(new File(uri)),
    async clearCache() {
      for (const name of CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
    },
  };
}
