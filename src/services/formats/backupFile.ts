import { MAX_BACKUP_FILE_BYTES } from '../../config/limits';
import { formatBytes } from '../model/display';
import {
  buildRecords,
  countRecords,
  RECORD_KINDS,
  RECORD_NOUNS,
  RECORD_SCHEMAS,
  type RecordKind,
  type Records,
  type StoredRecord,
} from '../model/records';
import type { ParseResult } from '../types';
import { createEnvelope, describeFirstIssue, describeItem, parseEnvelope } from './jsonFile';
import { createProgressTracker, type ProgressListener } from './progress';

export const BACKUP_FILE_SIZE_MESSAGE = `This file is too large: a backup is at most ${formatBytes(MAX_BACKUP_FILE_BYTES)}.`;

/** Serializes record by record, one to a line, so that a large store can report progress. */
export async function buildBackupJson(
  records: Records,
  createdAt: string,
  onProgress?: ProgressListener,
): Promise<string> {
  const completeStep = createProgressTracker(countRecords(records), onProgress);
  const members = Object.entries({ ...createEnvelope('backup'), createdAt }).map(
    ([key, value]) => `"${key}": ${JSON.stringify(value)}`,
  );
  for (const kind of RECORD_KINDS) {
    const lines: string[] = [];
    for (const record of records[kind]) {
      lines.push(`\n${JSON.stringify(record)}`);
      await completeStep();
    }
    members.push(`"${kind}": [${lines.join(',')}\n]`);
  }
  return `{\n${members.join(',\n')}\n}\n`;
}

function parseRecord(kind: RecordKind, index: number, input: unknown): ParseResult<StoredRecord> {
  const parsed = RECORD_SCHEMAS[kind].safeParse(input);
  if (parsed.success) return { ok: true, value: parsed.data };
  const subject = describeItem(RECORD_NOUNS[kind], index, input);
  const cause = describeFirstIssue(parsed.error, input, 'It');
  return { ok: false, message: `This backup is damaged at ${subject}. ${cause}` };
}

/** Never rejects. An invalid file is rejected whole, with its first error. */
export async function parseBackupFile(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<ParseResult<Records>> {
  if (bytes.length > MAX_BACKUP_FILE_BYTES) return { ok: false, message: BACKUP_FILE_SIZE_MESSAGE };
  const envelope = parseEnvelope(bytes, 'backup');
  if (!envelope.ok) return envelope;

  const missingKind = RECORD_KINDS.find((kind) => !Array.isArray(envelope.value[kind]));
  if (missingKind) {
    return { ok: false, message: `This backup is damaged: “${missingKind}” must be a list.` };
  }
  const inputs = envelope.value as Record<RecordKind, unknown[]>;

  const completeStep = createProgressTracker(countRecords(inputs), onProgress);
  const records = buildRecords(() => []);
  for (const kind of RECORD_KINDS) {
    const list: StoredRecord[] = records[kind];
    const ids = new Set<string>();
    for (const [index, input] of inputs[kind].entries()) {
      const record = parseRecord(kind, index, input);
      if (!record.ok) return record;
      if (ids.has(record.value.id)) {
        const subject = describeItem(RECORD_NOUNS[kind], index, input);
        return {
          ok: false,
          message: `This backup is damaged at ${subject}. Its id appears twice.`,
        };
      }
      ids.add(record.value.id);
      list.push(record.value);
      await completeStep();
    }
  }
  return { ok: true, value: records };
}
