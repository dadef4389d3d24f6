export interface SolverCandidate {
  readonly minutes: number;
  readonly points: number;
  readonly maxCount: number;
  /** Copies that every batch must include. Defaults to 0. */
  readonly minCount?: number;
}

export interface Selection {
  /** Chosen copies, by candidate index. */
  counts: number[];
  totalPoints: number;
  usedMinutes: number;
}
