import type { SolverCandidate } from '../solver/types';
import { formatMinutes, getJobColor } from './display';
import { getUnusedMinutes, type Batch } from './resultRows';

const MIN_BLOCK_WIDTH = 6;
const MAX_GAP = 3;
/** An upper bound for one character of a label, at its largest text size. */
const LABEL_CHARACTER_WIDTH = 8.5;
const LABEL_PADDING = 6;

export interface BarBlock {
  minutes: number;
  left: number;
  width: number;
  /** `null` for the unused time. */
  color: string | null;
  /** Empty if no label fits. */
  label: string;
}

function chooseLabel(minutes: number, width: number): string {
  const labels = [formatMinutes(minutes), String(minutes)];
  return (
    labels.find((label) => label.length * LABEL_CHARACTER_WIDTH + LABEL_PADDING <= width) ?? ''
  );
}

/**
 * Lays out one block per chosen copy, then the unused time, so that `scaleMinutes` spans
 * `barWidth`. A job's copies merge into one block where each would be too thin.
 */
export function layOutBudgetBar(
  candidates: readonly SolverCandidate[],
  batch: Batch,
  barWidth: number,
  scaleMinutes: number = batch.budgetMinutes,
): BarBlock[] {
  if (scaleMinutes === 0) return [];
  // The last block's gap falls outside the bar.
  const widthPerMinute = (barWidth + MAX_GAP) / scaleMinutes;
  const blocks: BarBlock[] = [];
  let left = 0;

  function appendBlock(minutes: number, color: string | null): void {
    const slotWidth = minutes * widthPerMinute;
    const width = slotWidth - Math.min(MAX_GAP, slotWidth / 4);
    blocks.push({ minutes, left, width, color, label: chooseLabel(minutes, width) });
    left += slotWidth;
  }

  candidates.forEach(({ minutes }, index) => {
    const count = batch.counts[index];
    if (count === 0) return;
    if (minutes * widthPerMinute - MAX_GAP < MIN_BLOCK_WIDTH) {
      appendBlock(minutes * count, getJobColor(index));
    } else {
      for (let copy = 0; copy < count; copy++) appendBlock(minutes, getJobColor(index));
    }
  });
  const unusedMinutes = getUnusedMinutes(batch);
  if (unusedMinutes > 0) appendBlock(unusedMinutes, null);
  return blocks;
}
