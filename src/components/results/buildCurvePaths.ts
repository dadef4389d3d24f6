import type { BudgetCurve } from '../../services/model/budgetCurve';

export interface ChartScale {
  getX: (budgetMinutes: number) => number;
  getY: (points: number) => number;
}

/** Maps the curve onto a plot of `width` × `height`, less `inset` on each side for the markers. */
export function createChartScale(
  curve: BudgetCurve,
  width: number,
  height: number,
  inset: number,
): ChartScale {
  const maxPoints = Math.max(1, curve.steps.at(-1)?.points ?? 0);
  return {
    getX: (budgetMinutes) => inset + (budgetMinutes / curve.endMinutes) * (width - 2 * inset),
    getY: (points) => height - inset - (points / maxPoints) * (height - 2 * inset),
  };
}

/** Returns SVG paths for the step line and for the area below it. */
export function buildCurvePaths(
  curve: BudgetCurve,
  { getX, getY }: ChartScale,
): { line: string; area: string } {
  if (curve.steps.length === 0) return { line: '', area: '' };
  const [firstStep] = curve.steps;
  const startX = getX(firstStep.budgetMinutes);
  const segments = curve.steps.map(
    ({ budgetMinutes, points }) =>
      `H${Math.round(getX(budgetMinutes))}V${Math.round(getY(points))}`,
  );
  const line = `M${startX} ${getY(firstStep.points)}${segments.join('')}H${getX(curve.endMinutes)}`;
  return { line, area: `${line}V${getY(0)}H${startX}Z` };
}
