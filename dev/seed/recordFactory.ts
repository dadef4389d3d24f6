import { createComparison } from '../../src/services/model/comparison';
import { createCatalogJob } from '../../src/services/model/job';
import {
  computePlan,
  createPlan,
  getFreshResult,
  type PlanDraft,
} from '../../src/services/model/plan';
import {
  RECORD_KINDS,
  type CatalogJob,
  type Job,
  type Plan,
  type Records,
  type Report,
} from '../../src/services/model/records';
import {
  createBatchReport,
  createComparisonReport,
  getDefaultReportTitle,
} from '../../src/services/model/report';
import { getStorageKey } from '../../src/services/store/storageKeys';
import type { StorageEntry } from '../../src/services/types';

const NEWEST_TIME_MS = Date.parse('2027-01-08T15:30:00Z');
const RECORD_INTERVAL_MS = 7 * 60 * 60 * 1000;

export interface RecordFactory {
  buildPlan(draft: PlanDraft): Plan;
  buildComputedPlan(draft: PlanDraft): Plan;
  buildCatalogJob(job: Job): CatalogJob;
  /** With `budgetB`, the report is a comparison. */
  buildReport(computedPlan: Plan, budgetB?: number): Report;
}

export function createSequentialIds(prefix: string): () => string {
  let idCount = 0;
  return () => `${prefix.padStart(8, '0')}-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

/** Each record is older than the one before, so lists show records in the order of the calls. */
export function createRecordFactory(idPrefix = '5eed'): RecordFactory {
  const createId = createSequentialIds(idPrefix);
  let timeCount = 0;
  const getTime = (): string =>
    new Date(NEWEST_TIME_MS - RECORD_INTERVAL_MS * timeCount++).toISOString();
  const buildPlan = (draft: PlanDraft): Plan => createPlan(draft, createId, getTime());

  return {
    buildPlan,
    buildComputedPlan: (draft) => computePlan(buildPlan(draft), getTime()),
    buildCatalogJob: (job) => createCatalogJob(job, createId(), getTime()),
    buildReport(plan, budgetB) {
      const title = getDefaultReportTitle(plan.name, plan.budgetMinutes, budgetB);
      const header = { id: createId(), title, createdAt: getTime() };
      return budgetB === undefined
        ? createBatchReport(header, getFreshResult(plan))
        : createComparisonReport(header, createComparison(plan, budgetB));
    },
  };
}

export function toStorageEntries(records: Partial<Records>): StorageEntry[] {
  return RECORD_KINDS.flatMap((kind) =>
    (records[kind] ?? []).map((record) => ({
      key: getStorageKey(kind, record.id),
      value: JSON.stringify(record),
    })),
  );
}
