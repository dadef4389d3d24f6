import { RECORD_KINDS, type RecordKind } from '../model/records';

/** These prefixes are part of the stored format. */
const KEY_PREFIXES: Record<RecordKind, string> = {
  plans: 'plan:',
  catalogJobs: 'job:',
  reports: 'report:',
};

export function getStorageKey(kind: RecordKind, id: string): string {
  return KEY_PREFIXES[kind] + id;
}

export function findRecordKind(storageKey: string): RecordKind | undefined {
  return RECORD_KINDS.find((kind) => storageKey.startsWith(KEY_PREFIXES[kind]));
}
