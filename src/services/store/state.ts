import type { Comparison } from '../model/comparison';
import { buildRecords, type Records } from '../model/records';

/** `unsupported` means that the database has a newer format version than this app reads. */
export type LoadStatus = 'loading' | 'ready' | 'failed' | 'unsupported';

/** The record lists are in display order. */
export interface AppState extends Records {
  status: LoadStatus;
  /** Storage keys whose values failed validation. They stay in storage and count towards no cap. */
  unreadableKeys: string[];
  /** The UTF-8 size of each readable record, by storage key. */
  byteCounts: ReadonlyMap<string, number>;
  usedBytes: number;
  /** The open comparison of each plan, by plan id. Never stored. */
  comparisons: Partial<Record<string, Comparison>>;
}

export function createEmptyState(status: LoadStatus): AppState {
  return {
    ...buildRecords(() => []),
    status,
    unreadableKeys: [],
    byteCounts: new Map(),
    usedBytes: 0,
    comparisons: {},
  };
}
