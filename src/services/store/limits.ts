import { CAPS } from '../../config/limits';
import { formatCount } from '../model/display';
import { RECORD_NOUNS } from '../model/records';
import { UserError } from '../model/UserError';

export type CapKind = keyof typeof CAPS;

const LIMIT_MESSAGE = `Limit reached (${CAPS.candidates} candidates / ${CAPS.plans} plans / ${CAPS.catalogJobs} catalog / ${CAPS.reports} reports)`;

/** Returns the refusal for adding `addedCount` items to `currentCount`, or `null` if they fit. */
export function findCapError(
  kind: CapKind,
  currentCount: number,
  addedCount: number,
): UserError | null {
  const freeCount = CAPS[kind] - currentCount;
  if (addedCount <= 0 || addedCount <= freeCount) return null;

  const capacity =
    kind === 'candidates'
      ? `A plan holds ${formatCount(CAPS[kind], 'candidate')}`
      : `Hourful holds ${formatCount(CAPS[kind], RECORD_NOUNS[kind])}`;
  const advice =
    freeCount > 0
      ? `, so there is room for ${freeCount} more. Add fewer, or delete some first.`
      : '. Delete one to make room.';
  return new UserError(LIMIT_MESSAGE, capacity + advice);
}

export function assertWithinCap(kind: CapKind, currentCount: number, addedCount: number): void {
  const error = findCapError(kind, currentCount, addedCount);
  if (error) throw error;
}

/** A write that frees space is always allowed. */
export function assertWithinAllowance(
  usedBytes: number,
  nextUsedBytes: number,
  allowanceBytes: number,
): void {
  if (nextUsedBytes <= allowanceBytes || nextUsedBytes <= usedBytes) return;
  throw new UserError('Storage allowance full', 'Delete plans or reports that you no longer need.');
}
