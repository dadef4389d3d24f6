/** What the plan, report and backup files share: the JSON envelope and the wording of errors. */
import type { z } from 'zod';

import { FILE_SCHEMA_VERSION } from '../../config/formats';
import { MAX_LENGTHS } from '../../config/limits';
import { collapseWhitespace, truncateText } from '../model/text';
import type { ParseResult } from '../types';

type FileKind = 'plan' | 'report' | 'backup';
type JsonObject = Record<string, unknown>;

const WRONG_KIND_MESSAGES: Record<FileKind, string> = {
  plan: 'This is a single plan, not a backup. Open it with “Import plan JSON” in Plans.',
  report: 'This is a report, and reports can’t be imported. Export the plan’s own JSON instead.',
  backup: 'This is a backup, not a single plan. Open it with “Restore from a backup” in Settings.',
};

const FIELD_LABELS: Record<string, string> = {
  budgetMinutes: 'the budget',
  maxCount: 'max count',
  minCount: 'must-do count',
};

export function createEnvelope<Kind extends FileKind>(kind: Kind): { schema: number; kind: Kind } {
  return { schema: FILE_SCHEMA_VERSION, kind };
}

/** Files omit a `minCount` of 0, so that a plan without must-dos has only the base fields. */
export function omitZeroMinCount<T extends { minCount: number }>(
  job: T,
): Omit<T, 'minCount'> & { minCount?: number } {
  const { minCount, ...otherFields } = job;
  return minCount === 0 ? otherFields : job;
}

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function decodeJson(bytes: Uint8Array): ParseResult<unknown> {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { ok: false, message: 'This file is not UTF-8 text. Save it as UTF-8 and try again.' };
  }
  if (text.trim() === '') return { ok: false, message: 'This file is empty.' };
  try {
    return { ok: true, value: JSON.parse(text) };
  } catch {
    return {
      ok: false,
      message:
        'This file is not valid JSON. It may be cut short, or a comma or quote may be wrong.',
    };
  }
}

/** Decodes `bytes` and checks `kind` and `schema`. The caller validates the other fields. */
export function parseEnvelope(bytes: Uint8Array, expectedKind: FileKind): ParseResult<JsonObject> {
  const decoded = decodeJson(bytes);
  if (!decoded.ok) return decoded;

  const file = isJsonObject(decoded.value) ? decoded.value : {};
  const { kind, schema } = file;
  if (kind !== expectedKind) {
    const message =
      kind === 'plan' || kind === 'report' || kind === 'backup'
        ? WRONG_KIND_MESSAGES[kind]
        : `This is not a Hourful ${expectedKind}: its “kind” must be “${expectedKind}”.`;
    return { ok: false, message };
  }
  if (typeof schema === 'number' && schema > FILE_SCHEMA_VERSION) {
    return {
      ok: false,
      message: `This file comes from a newer Hourful (schema ${schema}). Update the app to open it.`,
    };
  }
  if (schema !== FILE_SCHEMA_VERSION) {
    return {
      ok: false,
      message: `This file’s “schema” must be the number ${FILE_SCHEMA_VERSION}.`,
    };
  }
  return { ok: true, value: file };
}

/** "Job 3 (Caption)". `item` is unvalidated, so the name appears only if it is usable. */
export function describeItem(noun: string, index: number, item: unknown): string {
  const name = isJsonObject(item) ? (item.name ?? item.title) : undefined;
  const label = typeof name === 'string' ? collapseWhitespace(name).trim() : '';
  return `${noun} ${index + 1}${label ? ` (${truncateText(label, MAX_LENGTHS.name)})` : ''}`;
}

/** "Job 3 (Caption): minutes must be a whole number from 1 to 1,440." */
export function describeFirstIssue(error: z.ZodError, input: unknown, subject: string): string {
  const { path, message } = error.issues[0];
  const [listName, jobIndex] = path;
  const jobs = isJsonObject(input) && listName === 'candidates' ? input.candidates : undefined;
  const isInJob = Array.isArray(jobs) && typeof jobIndex === 'number';

  const owner = isInJob ? describeItem('Job', jobIndex, jobs[jobIndex]) : subject;
  const fieldName = path.slice(isInJob ? 2 : 0).join('.');
  return fieldName === ''
    ? `${owner} must be ${message}.`
    : `${owner}: ${FIELD_LABELS[fieldName] ?? fieldName} must be ${message}.`;
}
