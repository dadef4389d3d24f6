import {
  buildRecords,
  RECORD_SCHEMAS,
  type RecordKind,
  type Records,
  type RecordTypes,
} from '../model/records';
import { countUtf8Bytes } from '../model/text';
import type { StorageChange } from '../types';
import { assertWithinAllowance, assertWithinCap } from './limits';
import { sortRecords } from './recordOrder';
import type { AppState } from './state';
import { getStorageKey } from './storageKeys';

/** One atomic change. A saved record replaces the record with the same id. */
export interface RecordChanges {
  saved?: Partial<Records>;
  deletedIds?: Partial<Record<RecordKind, string[]>>;
}

interface PreparedWrite {
  storageChanges: StorageChange[];
  nextState: AppState;
}

/** Returns what to write and the state after the write. Throws a `UserError` at a limit. */
export function prepareWrite(
  state: AppState,
  { saved = {}, deletedIds = {} }: RecordChanges,
  allowanceBytes: number,
): PreparedWrite {
  const storageChanges: StorageChange[] = [];
  const currentRecords: Records = state;

  const nextRecords = buildRecords(<Kind extends RecordKind>(kind: Kind) => {
    const currentList: RecordTypes[Kind][] = currentRecords[kind];
    const savedList: RecordTypes[Kind][] = saved[kind] ?? [];
    const deletedList = deletedIds[kind] ?? [];
    if (savedList.length + deletedList.length === 0) return currentList;

    const changedIds = new Set([...savedList.map(({ id }) => id), ...deletedList]);
    const nextList = [...currentList.filter(({ id }) => !changedIds.has(id)), ...savedList];
    assertWithinCap(kind, currentList.length, nextList.length - currentList.length);

    for (const record of savedList) {
      // An invalid record would be unreadable after the next start, so it is never written.
      RECORD_SCHEMAS[kind].parse(record);
      storageChanges.push({ key: getStorageKey(kind, record.id), value: JSON.stringify(record) });
    }
    for (const id of deletedList)
      storageChanges.push({ key: getStorageKey(kind, id), value: null });
    return sortRecords(kind, nextList);
  });

  const byteCounts = new Map(state.byteCounts);
  let { usedBytes } = state;
  for (const { key, value } of storageChanges) {
    const byteCount = countUtf8Bytes(value ?? '');
    usedBytes += byteCount - (byteCounts.get(key) ?? 0);
    if (value === null) byteCounts.delete(key);
    else byteCounts.set(key, byteCount);
  }
  assertWithinAllowance(state.usedBytes, usedBytes, allowanceBytes);

  const unreadableKeys = state.unreadableKeys.filter((key) => !byteCounts.has(key));
  return {
    storageChanges,
    nextState: { ...state, ...nextRecords, byteCounts, usedBytes, unreadableKeys },
  };
}
