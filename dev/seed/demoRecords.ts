import { SAMPLE_PLAN } from '../../src/config/samplePlan';
import { setBudget } from '../../src/services/model/plan';
import type { CandidateFields, Records } from '../../src/services/model/records';
import { createRecordFactory } from './recordFactory';

function buildJob(
  name: string,
  minutes: number,
  points: number,
  maxCount = 1,
  otherFields: Partial<CandidateFields> = {},
): CandidateFields {
  return { name, minutes, points, maxCount, minCount: 0, note: '', ...otherFields };
}

const CHORES = [
  buildJob('Weekly food shop', 50, 13, 1, { minCount: 1, note: 'The market closes at one' }),
  buildJob('Load of laundry', 20, 5, 3),
  buildJob('Clean the bathroom', 30, 8),
  buildJob('Vacuum a room', 10, 2, 4),
  buildJob('Mow the lawn', 45, 5),
  buildJob('Wash the car', 40, 3),
  buildJob('Water the plants', 5, 2),
  buildJob('Clear out the shed', 120, 13),
  buildJob('Fix the gate', 35, 5),
];

const REVISION_TOPICS = [
  buildJob('Past paper', 90, 13, 2),
  buildJob('Organic reactions', 45, 8),
  buildJob('Flash cards', 15, 2, 4),
  buildJob('Équilibres chimiques', 30, 5),
];

/** A few weeks of ordinary use: a fresh, a stale and an uncomputed plan. */
export function buildDemoRecords(): Records {
  const factory = createRecordFactory();
  const contentPlan = factory.buildComputedPlan({ ...SAMPLE_PLAN, budgetMinutes: 90 });
  const choresPlan = factory.buildComputedPlan({
    name: 'Saturday chores',
    budgetMinutes: 180,
    candidates: CHORES,
  });
  const revisionPlan = factory.buildPlan({
    name: 'Exam revision',
    budgetMinutes: 240,
    candidates: REVISION_TOPICS,
  });
  return {
    plans: [contentPlan, setBudget(choresPlan, 200), revisionPlan],
    catalogJobs: [...SAMPLE_PLAN.candidates, ...CHORES, ...REVISION_TOPICS].map(
      factory.buildCatalogJob,
    ),
    reports: [factory.buildReport(choresPlan), factory.buildReport(contentPlan, 120)],
  };
}

const LONG_NAME =
  'Colour-grade, caption and export the extended director’s cut of the spring promo';

/** The largest numbers, the longest names, and scripts other than Latin. */
export function buildExtremeRecords(): Records {
  const factory = createRecordFactory();
  const names = [
    LONG_NAME,
    'مراجعة التقرير الأسبوعي مع الفريق',
    '週次レポートの確認と修正',
    'W'.repeat(80),
    'Party prep 🎉🎂🎈',
  ];
  const candidates = Array.from({ length: 16 }, (_job, index) =>
    buildJob(names[index] ?? `Job ${index + 1}`, 1, 1_000_000, 99, {
      minCount: index === 0 ? 12 : 0,
    }),
  );
  const plan = factory.buildComputedPlan({ name: LONG_NAME, budgetMinutes: 1440, candidates });
  return {
    plans: [plan],
    catalogJobs: candidates.slice(0, names.length).map(factory.buildCatalogJob),
    reports: [factory.buildReport(plan), factory.buildReport(plan, 1100)],
  };
}
