export interface Range {
  readonly min: number;
  readonly max: number;
}

export const MAX_BUDGET_MINUTES = 1440;

/** Inclusive ranges of the integer fields. */
export const RANGES = {
  budgetMinutes: { min: 0, max: MAX_BUDGET_MINUTES },
  minutes: { min: 1, max: MAX_BUDGET_MINUTES },
  points: { min: 1, max: 1_000_000 },
  count: { min: 0, max: 99 },
} as const satisfies Record<string, Range>;

/** Text lengths, in Unicode code points. */
export const MAX_LENGTHS = { name: 80, note: 500, reportTitle: 120 } as const;

/** `candidates` is per plan. The others are per store. */
export const CAPS = { candidates: 64, plans: 100, catalogJobs: 300, reports: 150 } as const;

export const KIB = 1024;
export const MIB = 1024 * KIB;

export const STORAGE_ALLOWANCE_BYTES = 128 * MIB;
export const MAX_PLAN_FILE_BYTES = 512 * KIB;
export const MAX_JOB_LIST_BYTES = 512 * KIB;
export const MAX_BACKUP_FILE_BYTES = 64 * MIB;
export const MAX_FILE_NAME_BYTES = 100;
