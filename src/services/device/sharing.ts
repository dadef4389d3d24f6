import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { FILE_TYPES } from '../../config/formats';
import type { Sharing } from '../types';

export function createSharing(): Sharing {
  return {
    shareFile({ uri, name, type }) {
      const { mimeType, uti } = FILE_TYPES[type];
      return shareAsync(uri, { mimeType, UTI: uti, dialogTitle: name });
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
