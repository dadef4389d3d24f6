import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../types';

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickFile() {
      // Any type, because Android can label JSON as application/octet-stream.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      return result.canceled ? null : result.assets[0].uri;
    },
  };
}
