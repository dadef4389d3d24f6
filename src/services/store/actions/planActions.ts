import * as planModel from '../../model/plan';
import type { Plan } from '../../model/records';
import { findShortfall, type Shortfall } from '../../model/shortfall';
import { getRecord, type ActionContext } from '../actionContext';
import { assertWithinCap } from '../limits';
import { editPlan } from './editPlan';

/** Resolves to the new plan's id. */
export async function createPlan(
  context: ActionContext,
  draft: planModel.PlanDraft,
): Promise<string> {
  assertWithinCap('candidates', 0, draft.candidates.length);
  const plan = planModel.createPlan(draft, context.services.createId, context.getTimestamp());
  await context.commit({ saved: { plans: [plan] } });
  return plan.id;
}

export async function duplicatePlan(context: ActionContext, planId: string): Promise<string> {
  return createPlan(context, planModel.buildDuplicateDraft(getRecord(context, 'plans', planId)));
}

export async function createRemainderPlan(context: ActionContext, planId: string): Promise<string> {
  return createPlan(context, planModel.buildRemainderDraft(getRecord(context, 'plans', planId)));
}

export async function deletePlan(context: ActionContext, planId: string): Promise<void> {
  const { [planId]: _deletedComparison, ...comparisons } = context.getState().comparisons;
  await context.commit({ deletedIds: { plans: [planId] } }, comparisons);
}

export function renamePlan(context: ActionContext, planId: string, name: string): Promise<Plan> {
  return editPlan(context, planId, (plan) => planModel.renamePlan(plan, name));
}

export function setBudget(
  context: ActionContext,
  planId: string,
  budgetMinutes: number,
): Promise<Plan> {
  return editPlan(context, planId, (plan) => planModel.setBudget(plan, budgetMinutes));
}

export function adjustBudget(
  context: ActionContext,
  planId: string,
  deltaMinutes: number,
): Promise<Plan> {
  return editPlan(context, planId, (plan) => planModel.adjustBudget(plan, deltaMinutes));
}

/** If the must-dos exceed the budget, resolves to the shortfall and keeps the earlier result. */
export async function computePlan(
  context: ActionContext,
  planId: string,
): Promise<Shortfall | null> {
  const { candidates, budgetMinutes } = getRecord(context, 'plans', planId);
  const shortfall = findShortfall(candidates, budgetMinutes);
  if (shortfall) return shortfall;
  await editPlan(context, planId, (plan) => planModel.computePlan(plan, context.getTimestamp()));
  return null;
}
