import { STORAGE_FORMAT_VERSION } from '../../config/formats';
import { RECORD_KINDS, RECORD_SCHEMAS, type RecordKind, type StoredRecord } from '../model/records';
import { countUtf8Bytes } from '../model/text';
import type { Storage, StorageEntry } from '../types';
import { sortRecords } from './recordOrder';
import { createEmptyState, type AppState } from './state';
import { findRecordKind, getStorageKey } from './storageKeys';

function parseEntry(kind: RecordKind, { key, value }: StorageEntry): StoredRecord | null {
  try {
    const record = RECORD_SCHEMAS[kind].parse(JSON.parse(value));
    return getStorageKey(kind, record.id) === key ? record : null;
  } catch {
    return null;
  }
}

/** Reads and validates every record. Rejects if `storage` cannot be read. */
export async function loadState(storage: Storage): Promise<AppState> {
  if ((await storage.readFormatVersion()) > STORAGE_FORMAT_VERSION) {
    return createEmptyState('unsupported');
  }

  const byteCounts = new Map<string, number>();
  const state: AppState = { ...createEmptyState('ready'), byteCounts };
  for (const entry of await storage.readEntries()) {
    const kind = findRecordKind(entry.key);
    const record = kind && parseEntry(kind, entry);
    if (!kind || !record) {
      state.unreadableKeys.push(entry.key);
      continue;
    }
    const list: StoredRecord[] = state[kind];
    const byteCount = countUtf8Bytes(entry.value);
    list.push(record);
    byteCounts.set(entry.key, byteCount);
    state.usedBytes += byteCount;
  }
  for (const kind of RECORD_KINDS) sortRecords(kind, state[kind]);
  return state;
}
