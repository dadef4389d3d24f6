import type { CandidateFields, CatalogJob, Job, SnapshotCandidate } from './records';

/** Copies the job fields of `source` and nothing else. */
export function copyJob({ name, minutes, points, maxCount, note }: Job): Job {
  return { name, minutes, points, maxCount, note };
}

export function copyCandidateFields(source: Job & { minCount?: number }): CandidateFields {
  return { ...copyJob(source), minCount: source.minCount ?? 0 };
}

export function isSameJob(
  first: Job & { minCount?: number },
  second: Job & { minCount?: number },
): boolean {
  return (
    first.name === second.name &&
    first.minutes === second.minutes &&
    first.points === second.points &&
    first.maxCount === second.maxCount &&
    first.note === second.note &&
    (first.minCount ?? 0) === (second.minCount ?? 0)
  );
}

export function takeSnapshot(candidates: readonly SnapshotCandidate[]): SnapshotCandidate[] {
  return candidates.map(({ name, minutes, points, maxCount, minCount }) => ({
    name,
    minutes,
    points,
    maxCount,
    minCount,
  }));
}

export function createCatalogJob(job: Job, id: string, updatedAt: string): CatalogJob {
  return { ...copyJob(job), id, updatedAt };
}
