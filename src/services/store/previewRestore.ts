import {
  buildRecords,
  countRecords,
  RECORD_KINDS,
  type RecordKind,
  type Records,
  type RecordTypes,
} from '../model/records';
import { assertWithinCap } from './limits';
import type { AppState } from './state';
import { getStorageKey } from './storageKeys';

export interface RestorePreview {
  /** The backup's records whose ids are not among the readable records. */
  added: Records;
  addedCount: number;
  /** How many of `added` overwrite an unreadable record. */
  replacedCount: number;
}

/** Returns what restoring `backup` would add. Throws a `UserError` if that would pass a cap. */
export function previewRestore(state: AppState, backup: Records): RestorePreview {
  const added = buildRecords(<Kind extends RecordKind>(kind: Kind) => {
    const list: RecordTypes[Kind][] = backup[kind];
    return list.filter(({ id }) => !state.byteCounts.has(getStorageKey(kind, id)));
  });

  const unreadableKeys = new Set(state.unreadableKeys);
  let replacedCount = 0;
  for (const kind of RECORD_KINDS) {
    assertWithinCap(kind, state[kind].length, added[kind].length);
    for (const { id } of added[kind]) {
      if (unreadableKeys.has(getStorageKey(kind, id))) replacedCount++;
    }
  }
  return { added, addedCount: countRecords(added), replacedCount };
}
