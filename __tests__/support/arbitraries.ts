import * as fc from 'fast-check';

const HOSTILE_NAMES = [
  '=1+1',
  '<script>',
  'a"b,c',
  '../x|y',
  '@cmd\n=2',
  '週次',
  'مراجعة',
  '🎉',
  'a\u0000b',
];

const nameArbitrary = fc.oneof(
  fc.constantFrom(...HOSTILE_NAMES),
  fc
    .string({ unit: 'binary', minLength: 1, maxLength: 80, size: 'max' })
    .map((text) => text.trim() || 'Job'),
);

const jobArbitrary = fc.record({
  name: nameArbitrary,
  minutes: fc.integer({ min: 1, max: 1440 }),
  points: fc.integer({ min: 1, max: 1_000_000 }),
  maxCount: fc.integer({ min: 0, max: 99 }),
  note: fc.string({ unit: 'binary', maxLength: 500 }),
});

/** Any valid plan without must-dos. */
export const planDrafts = fc.record({
  name: nameArbitrary,
  budgetMinutes: fc.integer({ min: 0, max: 1440 }),
  candidates: fc.array(jobArbitrary, { maxLength: 64, size: 'max' }),
});
