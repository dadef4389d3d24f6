import type { Plan } from '../../model/records';
import { getRecord, type ActionContext } from '../actionContext';
import { assertWithinCap } from '../limits';
import type { AppState } from '../state';

/** Applies the pure function `edit` to a plan and writes the plan if it changed. */
export async function editPlan(
  context: ActionContext,
  planId: string,
  edit: (plan: Plan) => Plan,
  getComparisons?: (editedPlan: Plan) => AppState['comparisons'],
): Promise<Plan> {
  const plan = getRecord(context, 'plans', planId);
  const editedPlan = edit(plan);
  if (editedPlan === plan) return plan;

  const candidateCount = plan.candidates.length;
  assertWithinCap('candidates', candidateCount, editedPlan.candidates.length - candidateCount);
  const savedPlan = { ...editedPlan, updatedAt: context.getTimestamp() };
  await context.commit({ saved: { plans: [savedPlan] } }, getComparisons?.(savedPlan));
  return savedPlan;
}
