import { layOutBudgetBar } from '../../model/budgetBar';
import { formatMinutes, formatNumber, inflectNoun } from '../../model/display';
import type { SnapshotCandidate } from '../../model/records';
import { getUnusedMinutes, type Batch } from '../../model/resultRows';
import { LAYOUT } from './pagination';

const CARD_INSETS = 42;

interface LabelledBatch {
  label: string;
  batch: Batch;
}

function buildBarHtml(
  candidates: SnapshotCandidate[],
  batch: Batch,
  barWidth: number,
  scaleMinutes: number,
): string {
  const toPercent = (length: number): string => `${((length / barWidth) * 100).toFixed(2)}%`;
  const blocks = layOutBudgetBar(candidates, batch, barWidth, scaleMinutes).map(
    ({ left, width, color, label }) => {
      const position = `left:${toPercent(left)};width:${toPercent(width)}`;
      return color
        ? `<div style="${position};background:${color}">${label}</div>`
        : `<div class="unused" style="${position}">${label}</div>`;
    },
  );
  return `<div class="bar">${blocks.join('')}</div>`;
}

/** Returns one card per batch, side by side, with the bars to one scale. */
export function buildSummaryHtml(
  candidates: SnapshotCandidate[],
  batches: LabelledBatch[],
): string {
  const barWidth = LAYOUT.contentWidth / batches.length - CARD_INSETS;
  const scaleMinutes = Math.max(...batches.map(({ batch }) => batch.budgetMinutes));
  const cards = batches.map(
    ({ label, batch }) => `<div class="summary">
<div>${label} <b>${formatMinutes(batch.budgetMinutes)}</b></div>
<div class="total"><b>${formatNumber(batch.totalPoints)}</b> ${inflectNoun(batch.totalPoints, 'point')}</div>
${buildBarHtml(candidates, batch, barWidth, scaleMinutes)}
<div class="split"><span>Used <b>${formatMinutes(batch.usedMinutes)}</b></span><span>Unused <b>${formatMinutes(getUnusedMinutes(batch))}</b></span></div>
</div>`,
  );
  return `<div class="summaries">${cards.join('')}</div>`;
}
