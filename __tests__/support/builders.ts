import { createRecordFactory } from '../../dev/seed/recordFactory';
import { SAMPLE_PLAN } from '../../src/config/samplePlan';

const factory = createRecordFactory('7e57');

export const { buildCatalogJob, buildReport } = factory;

export function createJob(fields = {}) {
  return { name: 'Job', minutes: 10, points: 5, maxCount: 1, note: '', ...fields };
}

export function createJobs(count, fields = {}) {
  return Array.from({ length: count }, (_job, index) =>
    createJob({ name: `Job ${index + 1}`, ...fields }),
  );
}

/** The sample plan with `fields` replaced, not computed. */
export function buildPlan(fields = {}) {
  return factory.buildPlan({ ...SAMPLE_PLAN, ...fields });
}

export function buildComputedPlan(fields = {}) {
  return factory.buildComputedPlan({ ...SAMPLE_PLAN, ...fields });
}

/** The sample's candidates with a must-do count on the one named `name`. */
export function createSampleWithMustDo(name, minCount) {
  return SAMPLE_PLAN.candidates.map((job) => (job.name === name ? { ...job, minCount } : job));
}

export function buildList(count, buildItem) {
  return Array.from({ length: count }, () => buildItem());
}

export function encodeJson(value) {
  return Buffer.from(JSON.stringify(value));
}

export const LIMIT_MESSAGE =
  'Limit reached (64 candidates / 100 plans / 300 catalog / 150 reports)';
