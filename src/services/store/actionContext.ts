import { RECORD_NOUNS, type RecordKind, type Records, type RecordTypes } from '../model/records';
import { UserError } from '../model/UserError';
import type { Services } from '../types';
import type { RecordChanges } from './prepareWrite';
import type { AppState } from './state';

export type StoreServices = Pick<Services, 'storage' | 'files' | 'getCurrentTime' | 'createId'>;

/** What an action can use. An action has the store to itself until its promise settles. */
export interface ActionContext {
  services: StoreServices;
  getState(): AppState;
  /** Changes memory only. Records change through `commit`. */
  setState(changes: Partial<AppState>): void;
  /**
   * Checks the limits, awaits one atomic write, and then updates the state, together with
   * `comparisons` if given.
   */
  commit(changes: RecordChanges, comparisons?: AppState['comparisons']): Promise<void>;
  getTimestamp(): string;
}

export function findRecord<Kind extends RecordKind>(
  records: Records,
  kind: Kind,
  id: string,
): RecordTypes[Kind] | undefined {
  const list: RecordTypes[Kind][] = records[kind];
  return list.find((record) => record.id === id);
}

/** Throws a `UserError` if an earlier action in the queue deleted the record. */
export function getRecord<Kind extends RecordKind>(
  context: ActionContext,
  kind: Kind,
  id: string,
): RecordTypes[Kind] {
  const record = findRecord(context.getState(), kind, id);
  if (!record)
    throw new UserError(`That ${RECORD_NOUNS[kind]} was deleted`, 'Nothing was changed.');
  return record;
}
