import type { SolverCandidate } from '../solver/types';
import type { CandidateFields, CatalogJob, Job, JobInput, SnapshotCandidate } from './records';

/** Copies the job fields of `source` and nothing else. */
export function copyJob({ name, minutes, points, maxCount, note }: Job): Job {
  return { name, minutes, points, maxCount, note };
}

export function copyCandidateFields(source: JobInput): CandidateFields {
  return { ...copyJob(source), minCount: source.minCount ?? 0 };
}

/** Compares the fields that a snapshot holds. */
export function matchesSnapshot(
  first: SolverCandidate & { name: string },
  second: SolverCandidate & { name: string },
): boolean {
  return (
    first.name === second.name &&
    first.minutes === second.minutes &&
    first.points === second.points &&
    first.maxCount === second.maxCount &&
    (first.minCount ?? 0) === (second.minCount ?? 0)
  );
}

export function isSameJob(first: JobInput, second: JobInput): boolean {
  return matchesSnapshot(first, second) && first.note === second.note;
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
