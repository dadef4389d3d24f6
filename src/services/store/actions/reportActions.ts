import { getFreshResult } from '../../model/plan';
import type { Report } from '../../model/records';
import { createBatchReport, createComparisonReport } from '../../model/report';
import { getRecord, type ActionContext } from '../actionContext';
import { getUsableComparison } from './getUsableComparison';

/** Freezes the plan's fresh result or its open comparison. Resolves to the report's id. */
export async function saveReport(
  context: ActionContext,
  planId: string,
  kind: Report['kind'],
  title: string,
): Promise<string> {
  const header = { id: context.services.createId(), title, createdAt: context.getTimestamp() };
  const report =
    kind === 'batch'
      ? createBatchReport(header, getFreshResult(getRecord(context, 'plans', planId)))
      : createComparisonReport(header, getUsableComparison(context, planId));
  await context.commit({ saved: { reports: [report] } });
  return report.id;
}

export async function deleteReport(context: ActionContext, reportId: string): Promise<void> {
  await context.commit({ deletedIds: { reports: [reportId] } });
}
