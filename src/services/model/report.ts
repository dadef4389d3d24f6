import { MAX_BUDGET_MINUTES, MAX_LENGTHS } from '../../config/limits';
import { buildSelectionTable, readSelection } from '../solver/selectionTable';
import type { Comparison } from './comparison';
import { formatMinutes, formatNumber } from './display';
import type { PlanResult, Report, Result } from './records';
import { appendSuffix, countUtf8Bytes } from './text';

type ReportHeader = Pick<Report, 'id' | 'title' | 'createdAt'>;

/** "120 min" or "120 vs 90 min". */
export function formatBudgets(budgetA: number, budgetB?: number): string {
  return budgetB === undefined
    ? formatMinutes(budgetA)
    : `${formatNumber(budgetA)} vs ${formatMinutes(budgetB)}`;
}

export function getDefaultReportTitle(planName: string, budgetA: number, budgetB?: number): string {
  return appendSuffix(planName, ` · ${formatBudgets(budgetA, budgetB)}`, MAX_LENGTHS.reportTitle);
}

/** `payloadBytes` is the UTF-8 size of the report's JSON without that field. */
function addPayloadBytes(report: Omit<Report, 'payloadBytes'>): Report {
  return { ...report, payloadBytes: countUtf8Bytes(JSON.stringify(report)) };
}

export function createBatchReport(header: ReportHeader, result: PlanResult): Report {
  const { candidates, ...resultA } = result;
  return addPayloadBytes({ ...header, kind: 'batch', candidates, resultA, resultB: null });
}

export function createComparisonReport(header: ReportHeader, comparison: Comparison): Report {
  const { candidates, snapshotRevision, budgetA, budgetB } = comparison;
  const table = buildSelectionTable(candidates, MAX_BUDGET_MINUTES);
  const readResult = (budgetMinutes: number): Result => ({
    budgetMinutes,
    revision: snapshotRevision,
    ...readSelection(table, budgetMinutes),
    computedAt: header.createdAt,
  });
  return addPayloadBytes({
    ...header,
    kind: 'comparison',
    candidates,
    resultA: readResult(budgetA),
    resultB: readResult(budgetB),
  });
}
