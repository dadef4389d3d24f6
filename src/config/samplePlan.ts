export const SAMPLE_PLAN = {
  name: 'Content desk',
  budgetMinutes: 120,
  candidates: [
    { name: 'Short-clip edit', minutes: 40, points: 8, maxCount: 2, note: '' },
    { name: 'Caption', minutes: 40, points: 6, maxCount: 3, note: '' },
    { name: 'Thumbnail', minutes: 20, points: 4, maxCount: 1, note: '' },
  ],
};
