/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const MAX_BLOCKING_MS = 50;

/**
 * Returns a function to await after each of `stepCount` steps. Once the steps have blocked for
 * `MAX_BLOCKING_MS`, it reports progress and yields to the event loop so that the screen can draw.
 */
export function createProgressTracker(
  stepCount: number,
  onProgress?: ProgressListener,
): () => Promise<void> {
  let completedCount = 0;
  let lastYieldTime = performance.now();
  return async () => {
    completedCount++;
    if (!onProgress || performance.now() - lastYieldTime < MAX_BLOCKING_MS) return;
    onProgress(completedCount / stepCount);
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldTime = performance.now();
  };
}
