/** Schemas and types of the stored records. Error messages follow the convention of `fields.ts`. */
import { z } from 'zod';

import { CAPS } from '../../config/limits';
import { createSelection } from '../solver/totals';
import {
  budgetSchema,
  countSchema,
  idSchema,
  minutesSchema,
  nameSchema,
  noteSchema,
  pointsSchema,
  reportTitleSchema,
  timeSchema,
  totalSchema,
} from './fields';
import { matchesSnapshot } from './job';

const OBJECT_ERROR = { error: 'an object' };

export const jobSchema = z.object(
  {
    name: nameSchema,
    minutes: minutesSchema,
    points: pointsSchema,
    maxCount: countSchema,
    note: noteSchema,
  },
  OBJECT_ERROR,
);

export function hasValidMinCount(job: { minCount?: number; maxCount: number }): boolean {
  return (job.minCount ?? 0) <= job.maxCount;
}

export const MIN_COUNT_ERROR = { path: ['minCount'], error: 'no larger than the max count' };

export function createCandidateListSchema<T extends z.ZodType>(itemSchema: T): z.ZodArray<T> {
  const error = `a list of at most ${CAPS.candidates} jobs`;
  return z.array(itemSchema, { error }).max(CAPS.candidates, { error });
}

const candidateSchema = jobSchema
  .extend({ minCount: countSchema, id: idSchema, sourceCatalogId: idSchema.nullable() })
  .refine(hasValidMinCount, MIN_COUNT_ERROR);

const snapshotCandidateSchema = jobSchema
  .omit({ note: true })
  .extend({ minCount: countSchema })
  .refine(hasValidMinCount, MIN_COUNT_ERROR);

const resultSchema = z.object(
  {
    budgetMinutes: budgetSchema,
    revision: totalSchema,
    counts: z.array(countSchema, { error: 'a list' }),
    totalPoints: totalSchema,
    usedMinutes: totalSchema,
    computedAt: timeSchema,
  },
  OBJECT_ERROR,
);

function isResultConsistent(candidates: SnapshotCandidate[], result: Result): boolean {
  const { counts } = result;
  if (counts.length !== candidates.length) return false;
  const { totalPoints, usedMinutes } = createSelection(candidates, counts);
  return (
    totalPoints === result.totalPoints &&
    usedMinutes === result.usedMinutes &&
    usedMinutes <= result.budgetMinutes &&
    candidates.every(
      ({ minCount, maxCount }, index) => counts[index] >= minCount && counts[index] <= maxCount,
    )
  );
}

const CONSISTENCY_ERROR = 'consistent with its jobs';

const planResultSchema = resultSchema
  .extend({ candidates: createCandidateListSchema(snapshotCandidateSchema) })
  .refine((result) => isResultConsistent(result.candidates, result), CONSISTENCY_ERROR);

const planFieldsSchema = z.object(
  {
    id: idSchema,
    name: nameSchema,
    budgetMinutes: budgetSchema,
    revision: totalSchema,
    createdAt: timeSchema,
    updatedAt: timeSchema,
    candidates: createCandidateListSchema(candidateSchema).refine(
      (candidates) => new Set(candidates.map(({ id }) => id)).size === candidates.length,
      'free of repeated ids',
    ),
    result: planResultSchema.nullable(),
  },
  OBJECT_ERROR,
);

/** A result cannot be ahead of its plan, and a fresh one must describe the plan as it is. */
function hasMatchingResult({ result, revision, budgetMinutes, candidates }: Plan): boolean {
  if (!result || result.revision < revision) return true;
  return (
    result.revision === revision &&
    result.budgetMinutes === budgetMinutes &&
    result.candidates.length === candidates.length &&
    result.candidates.every((snapshot, index) => matchesSnapshot(candidates[index], snapshot))
  );
}

const planSchema = planFieldsSchema.refine(hasMatchingResult, {
  path: ['result'],
  error: 'computed from this plan',
});

const catalogJobSchema = jobSchema.extend({ id: idSchema, updatedAt: timeSchema });

const reportSchema = z
  .object(
    {
      id: idSchema,
      title: reportTitleSchema,
      createdAt: timeSchema,
      kind: z.enum(['batch', 'comparison'], { error: '“batch” or “comparison”' }),
      candidates: createCandidateListSchema(snapshotCandidateSchema),
      resultA: resultSchema,
      resultB: resultSchema.nullable(),
      payloadBytes: totalSchema,
    },
    OBJECT_ERROR,
  )
  .refine(({ candidates, resultA }) => isResultConsistent(candidates, resultA), {
    path: ['resultA'],
    error: CONSISTENCY_ERROR,
  })
  .refine(
    ({ kind, candidates, resultB }) =>
      resultB ? kind === 'comparison' && isResultConsistent(candidates, resultB) : kind === 'batch',
    { path: ['resultB'], error: `${CONSISTENCY_ERROR} and kind` },
  );

export type Job = z.infer<typeof jobSchema>;
/** A job from any source. Only candidates and plan files have a `minCount`. */
export type JobInput = Job & { minCount?: number };
/** The editable fields of a candidate. */
export type CandidateFields = Job & { minCount: number };
export type Candidate = z.infer<typeof candidateSchema>;
export type SnapshotCandidate = z.infer<typeof snapshotCandidateSchema>;
export type Result = z.infer<typeof resultSchema>;
/** A result with the snapshot that it was computed from, so that it outlives edits to the plan. */
export type PlanResult = z.infer<typeof planResultSchema>;
export type Plan = z.infer<typeof planFieldsSchema>;
export type CatalogJob = z.infer<typeof catalogJobSchema>;
export type Report = z.infer<typeof reportSchema>;

export interface RecordTypes {
  plans: Plan;
  catalogJobs: CatalogJob;
  reports: Report;
}
export type RecordKind = keyof RecordTypes;
export type StoredRecord = RecordTypes[RecordKind];
export type Records = { [Kind in RecordKind]: RecordTypes[Kind][] };

/** Compiled, because start-up and restore validate some 22,000 jobs when every cap is full. */
export const RECORD_SCHEMAS: { [Kind in RecordKind]: z.ZodType<RecordTypes[Kind]> } = {
  plans: z.compile(planSchema),
  catalogJobs: z.compile(catalogJobSchema),
  reports: z.compile(reportSchema),
};

export const RECORD_KINDS: readonly RecordKind[] = ['plans', 'catalogJobs', 'reports'];

/** The user's singular noun for each kind. */
export const RECORD_NOUNS: Record<RecordKind, string> = {
  plans: 'plan',
  catalogJobs: 'Catalog job',
  reports: 'report',
};

export const RECORD_LIST_LABELS: Record<RecordKind, string> = {
  plans: 'Plans',
  catalogJobs: 'Catalog jobs',
  reports: 'Reports',
};

/** Builds a `Records` value from one list per kind. */
export function buildRecords(
  getList: <Kind extends RecordKind>(kind: Kind) => RecordTypes[Kind][],
): Records {
  return {
    plans: getList('plans'),
    catalogJobs: getList('catalogJobs'),
    reports: getList('reports'),
  };
}

export function countRecords(lists: Record<RecordKind, readonly unknown[]>): number {
  return RECORD_KINDS.reduce((sum, kind) => sum + lists[kind].length, 0);
}
