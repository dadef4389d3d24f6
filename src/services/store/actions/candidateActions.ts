import * as planModel from '../../model/plan';
import type { Candidate, CandidateFields, JobInput, Plan } from '../../model/records';
import { getRecord, type ActionContext } from '../actionContext';
import { editPlan } from './editPlan';

/** What `restoreCandidate` needs to undo a deletion. */
export interface DeletedCandidate {
  candidate: Candidate;
  index: number;
}

/** Appends all of `jobs` in one write, or none. */
export function addCandidates(
  context: ActionContext,
  planId: string,
  jobs: JobInput[],
): Promise<Plan> {
  const candidates = jobs.map((job) => planModel.createCandidate(job, context.services.createId()));
  return editPlan(context, planId, (plan) => planModel.insertCandidates(plan, candidates));
}

/** Appends independent copies of Catalog jobs, in the order of `catalogJobIds`. */
export function addCandidatesFromCatalog(
  context: ActionContext,
  planId: string,
  catalogJobIds: string[],
): Promise<Plan> {
  const candidates = catalogJobIds.map((id) =>
    planModel.createCandidate(
      getRecord(context, 'catalogJobs', id),
      context.services.createId(),
      id,
    ),
  );
  return editPlan(context, planId, (plan) => planModel.insertCandidates(plan, candidates));
}

export function updateCandidate(
  context: ActionContext,
  planId: string,
  candidateId: string,
  changes: Partial<CandidateFields>,
): Promise<Plan> {
  return editPlan(context, planId, (plan) => planModel.updateCandidate(plan, candidateId, changes));
}

export function moveCandidate(
  context: ActionContext,
  planId: string,
  candidateId: string,
  toIndex: number,
): Promise<Plan> {
  return editPlan(context, planId, (plan) => planModel.moveCandidate(plan, candidateId, toIndex));
}

export async function deleteCandidate(
  context: ActionContext,
  planId: string,
  candidateId: string,
): Promise<DeletedCandidate> {
  const plan = getRecord(context, 'plans', planId);
  const index = planModel.getCandidateIndex(plan, candidateId);
  await editPlan(context, planId, () => planModel.removeCandidate(plan, candidateId));
  return { candidate: plan.candidates[index], index };
}

/** An ordinary add at the former index. Restoring the same candidate twice adds it once. */
export function restoreCandidate(
  context: ActionContext,
  planId: string,
  { candidate, index }: DeletedCandidate,
): Promise<Plan> {
  return editPlan(context, planId, (plan) =>
    plan.candidates.some(({ id }) => id === candidate.id)
      ? plan
      : planModel.insertCandidates(plan, [candidate], index),
  );
}
