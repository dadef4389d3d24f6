export const DEFAULT_JOB = { name: '', minutes: 30, points: 1, maxCount: 1, note: '' } as const;

export const DEFAULT_BUDGET_MINUTES = 120;
export const BUDGET_STEP_MINUTES = 5;

/** Initial distance between budgets A and B. */
export const COMPARISON_OFFSET_MINUTES = 30;

export const BUDGET_PRESETS = [30, 60, 120, 240, 480] as const;
export const MINUTES_PRESETS = [10, 15, 30, 45, 60, 90] as const;
export const POINTS_PRESETS = [1, 2, 3, 5, 8, 13] as const;
