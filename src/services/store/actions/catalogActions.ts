import { createCatalogJob, isSameJob } from '../../model/job';
import type { CatalogJob, Job } from '../../model/records';
import { getRecord, type ActionContext } from '../actionContext';

/** Adds all of `jobs` in one write, or none. */
export async function addCatalogJobs(context: ActionContext, jobs: Job[]): Promise<void> {
  const updatedAt = context.getTimestamp();
  const catalogJobs = jobs.map((job) =>
    createCatalogJob(job, context.services.createId(), updatedAt),
  );
  await context.commit({ saved: { catalogJobs } });
}

export async function updateCatalogJob(
  context: ActionContext,
  id: string,
  job: Job,
): Promise<void> {
  const updatedJob = createCatalogJob(job, id, context.getTimestamp());
  if (isSameJob(updatedJob, getRecord(context, 'catalogJobs', id))) return;
  await context.commit({ saved: { catalogJobs: [updatedJob] } });
}

/** Resolves to the deleted job, for `restoreCatalogJob`. */
export async function deleteCatalogJob(context: ActionContext, id: string): Promise<CatalogJob> {
  const job = getRecord(context, 'catalogJobs', id);
  await context.commit({ deletedIds: { catalogJobs: [id] } });
  return job;
}

export async function restoreCatalogJob(context: ActionContext, job: CatalogJob): Promise<void> {
  await context.commit({ saved: { catalogJobs: [job] } });
}
