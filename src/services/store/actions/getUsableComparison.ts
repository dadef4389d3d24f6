import { getComparisonRefusal, type Comparison } from '../../model/comparison';
import { UserError } from '../../model/UserError';
import { getRecord, type ActionContext } from '../actionContext';

/** Returns the plan's comparison. Throws a `UserError` unless it can be saved and applied. */
export function getUsableComparison(context: ActionContext, planId: string): Comparison {
  const plan = getRecord(context, 'plans', planId);
  const comparison = context.getState().comparisons[planId];
  if (!comparison) throw new UserError('No comparison is open', 'Press Compare to start one.');
  const refusal = getComparisonRefusal(comparison, plan);
  if (refusal) throw new UserError('This comparison can’t be used', refusal);
  return comparison;
}
