import { randomUUID } from 'expo-crypto';

import type { Services } from '../types';
import { createCacheFiles } from './cacheFiles';
import { DeviceHtmlView } from './DeviceHtmlView';
import { createDocumentPicker } from './documentPicker';
import { createHaptics } from './haptics';
import { createPrinter } from './printer';
import { createSharing } from './sharing';
import { createSqliteStorage } from './sqliteStorage';

export function createDeviceServices(): Services {
  return {
    storage: createSqliteStorage(),
    files: createCacheFiles(),
    documentPicker: createDocumentPicker(),
    sharing: createSharing(),
    printer: createPrinter(),
    haptics: createHaptics(),
    HtmlView: DeviceHtmlView,
    getCurrentTime: () => new Date(),
    createId: randomUUID,
  };
}
