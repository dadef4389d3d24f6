import { formatMinutes } from '../model/display';
import type { PlanResult } from '../model/records';
import { buildResultRows, describeTotals } from '../model/resultRows';
import { collapseWhitespace } from '../model/text';

/** Returns the chosen jobs as a short list for a message or a notes app. */
export function buildResultText(planName: string, result: PlanResult): string {
  const jobLines = buildResultRows(result.candidates, result)
    .filter(({ chosenCount }) => chosenCount > 0)
    .map(
      (row) =>
        `• ${row.chosenCount}× ${collapseWhitespace(row.name)} (${formatMinutes(row.minutesContribution)})`,
    );
  return [
    collapseWhitespace(planName),
    describeTotals(result),
    '',
    ...(jobLines.length > 0 ? jobLines : ['No job fits this budget.']),
  ].join('\n');
}
