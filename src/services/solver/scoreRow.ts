/**
 * One row of the bounded knapsack table.
 *
 * `row[capacity]` is the best score that a candidate and all later candidates reach within
 * `capacity` minutes. With `nextRow` as the row of the later candidates alone:
 *
 *   row[capacity] = max over count in [0, maxCount] of
 *                   count × score + nextRow[capacity − count × minutes]
 */
export function buildScoreRow(
  nextRow: Float64Array,
  minutes: number,
  score: number,
  maxCount: number,
): Float64Array {
  const fittingCount = Math.floor((nextRow.length - 1) / minutes);
  if (maxCount === 0 || fittingCount === 0) return nextRow;
  return maxCount >= fittingCount
    ? buildUnboundedRow(nextRow, minutes, score)
    : buildBoundedRow(nextRow, minutes, score, maxCount);
}

/** When `maxCount` copies exceed every capacity, a cell can always add one more copy. */
function buildUnboundedRow(nextRow: Float64Array, minutes: number, score: number): Float64Array {
  const row = nextRow.slice();
  const columnCount = row.length;
  for (let capacity = minutes; capacity < columnCount; capacity++) {
    const scoreWithCopy = row[capacity - minutes] + score;
    if (scoreWithCopy > row[capacity]) row[capacity] = scoreWithCopy;
  }
  return row;
}

/**
 * A cell reads only capacities with the same remainder modulo `minutes`. Number those by `step`
 * and subtract `step × score` from each, and the recurrence becomes the maximum over a sliding
 * window of `maxCount + 1` steps. A queue of decreasing values keeps that maximum at its head, so
 * a cell costs O(1) instead of O(maxCount).
 */
function buildBoundedRow(
  nextRow: Float64Array,
  minutes: number,
  score: number,
  maxCount: number,
): Float64Array {
  const columnCount = nextRow.length;
  const row = new Float64Array(columnCount);
  const queueValues: number[] = [];
  const queueSteps: number[] = [];

  for (let remainder = 0; remainder < minutes; remainder++) {
    let head = 0;
    let tail = -1;
    for (let step = 0, capacity = remainder; capacity < columnCount; step++, capacity += minutes) {
      const stepScore = step * score;
      const value = nextRow[capacity] - stepScore;
      // Drop the entries that `value` dominates, then the entry that has left the window.
      while (tail >= head && queueValues[tail] <= value) tail--;
      tail++;
      queueValues[tail] = value;
      queueSteps[tail] = step;
      if (step - queueSteps[head] > maxCount) head++;
      row[capacity] = queueValues[head] + stepScore;
    }
  }
  return row;
}
