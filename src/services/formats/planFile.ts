import { z } from 'zod';

import { FILE_SCHEMA_VERSION } from '../../config/formats';
import { MAX_PLAN_FILE_BYTES } from '../../config/limits';
import { formatBytes } from '../model/display';
import { budgetSchema, countSchema, nameSchema, noteSchema } from '../model/fields';
import { copyCandidateFields } from '../model/job';
import type { PlanDraft } from '../model/plan';
import {
  createCandidateListSchema,
  hasValidMinCount,
  jobSchema,
  MIN_COUNT_ERROR,
} from '../model/records';
import type { ParseResult } from '../types';
import { createEnvelope, describeFirstIssue, omitZeroMinCount, parseEnvelope } from './jsonFile';

const planFileSchema = z.object({
  schema: z.literal(FILE_SCHEMA_VERSION),
  kind: z.literal('plan'),
  name: nameSchema,
  budgetMinutes: budgetSchema,
  candidates: createCandidateListSchema(
    jobSchema
      .extend({
        note: noteSchema.nullish().transform((note) => note ?? ''),
        minCount: countSchema.optional(),
      })
      .refine(hasValidMinCount, MIN_COUNT_ERROR),
  ),
});

export type PlanFile = z.infer<typeof planFileSchema>;

/** Most backups are over the limit and are never read, so the message points them to Restore. */
export const PLAN_FILE_SIZE_MESSAGE =
  `This file is too large: a plan file is at most ${formatBytes(MAX_PLAN_FILE_BYTES)}. ` +
  'If it is a backup, open it with “Restore from a backup” in Settings.';

export function buildPlanJson({ name, budgetMinutes, candidates }: PlanDraft): string {
  const file = {
    ...createEnvelope('plan'),
    name,
    budgetMinutes,
    candidates: candidates.map(copyCandidateFields).map(omitZeroMinCount),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

/** Never throws. An invalid file is rejected whole, with its first error. */
export function parsePlanFile(bytes: Uint8Array): ParseResult<PlanFile> {
  if (bytes.length > MAX_PLAN_FILE_BYTES) return { ok: false, message: PLAN_FILE_SIZE_MESSAGE };
  const envelope = parseEnvelope(bytes, 'plan');
  if (!envelope.ok) return envelope;

  const parsed = planFileSchema.safeParse(envelope.value);
  return parsed.success
    ? { ok: true, value: parsed.data }
    : { ok: false, message: describeFirstIssue(parsed.error, envelope.value, 'Plan') };
}
