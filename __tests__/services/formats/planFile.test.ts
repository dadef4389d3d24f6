import * as fc from 'fast-check';

import { SAMPLE_PLAN } from '../../../src/config/samplePlan';
import { buildPlanJson, parsePlanFile } from '../../../src/services/formats/planFile';
import { planDrafts } from '../../support/arbitraries';
import {
  buildComputedPlan,
  buildPlan,
  createJob,
  createJobs,
  createSampleWithMustDo,
  encodeJson,
} from '../../support/builders';

const SAMPLE_FILE = { schema: 1, kind: 'plan', ...SAMPLE_PLAN };
const SAMPLE_JSON = JSON.stringify(SAMPLE_FILE, null, 2);

function encodeWithJob(fields) {
  return encodeJson({
    ...SAMPLE_FILE,
    candidates: [createJob(), createJob({ name: 'Caption', ...fields })],
  });
}

test('an export without must-dos has only the base fields', () => {
  expect(JSON.parse(buildPlanJson(buildComputedPlan()))).toEqual(SAMPLE_FILE);
});

test('a must-do count survives export and import', () => {
  const candidates = createSampleWithMustDo('Caption', 2);

  expect(
    parsePlanFile(Buffer.from(buildPlanJson(buildPlan({ candidates })))).value.candidates,
  ).toEqual(candidates);
});

test('any valid plan imports equal to its export', () => {
  fc.assert(
    fc.property(planDrafts, (draft) => {
      expect(parsePlanFile(Buffer.from(buildPlanJson(buildPlan(draft))))).toEqual({
        ok: true,
        value: { schema: 1, kind: 'plan', ...draft },
      });
    }),
    { numRuns: 50 },
  );
});

test('the largest possible plan exports under 512 KiB', () => {
  // A control character takes six bytes in JSON, the most of any code point.
  const fields = {
    name: '\u0001'.repeat(80),
    note: '\u0001'.repeat(500),
    minutes: 1440,
    points: 1_000_000,
    maxCount: 99,
    minCount: 99,
  };

  expect(
    Buffer.byteLength(buildPlanJson(buildPlan({ candidates: createJobs(64, fields) }))),
  ).toBeLessThan(512 * 1024);
});

test.each([
  ['a byte-order mark', `\ufeff${SAMPLE_JSON}`],
  ['CRLF line endings', SAMPLE_JSON.replaceAll('\n', '\r\n')],
  ['another key order', JSON.stringify(Object.fromEntries(Object.entries(SAMPLE_FILE).reverse()))],
  ['unknown keys', SAMPLE_JSON.replaceAll('"name"', '"colour": "red", "name"')],
  ['null notes', SAMPLE_JSON.replaceAll('"note": ""', '"note": null')],
  ['missing notes', SAMPLE_JSON.replaceAll(/,\s*"note": ""/g, '')],
  ['padded names', SAMPLE_JSON.replace('"Caption"', '" Caption "')],
  ['whole numbers written as decimals', SAMPLE_JSON.replaceAll('40,', '40.0,')],
])('a file with %s imports like a clean one', (_description, text) => {
  expect(parsePlanFile(Buffer.from(text))).toEqual({ ok: true, value: SAMPLE_FILE });
});

test.each([
  ['no content', Buffer.from(' \n'), 'This file is empty.'],
  ['UTF-16 text', Buffer.from(`\ufeff${SAMPLE_JSON}`, 'utf16le'), 'not UTF-8'],
  ['Latin-1 text', Buffer.from(SAMPLE_JSON.replace('Caption', 'Café'), 'latin1'), 'not UTF-8'],
  ['cut-off JSON', Buffer.from(SAMPLE_JSON.slice(0, 90)), 'not valid JSON'],
  ['other JSON', encodeJson([1, 2]), 'not a Hourful plan'],
  ['a report', encodeJson({ schema: 1, kind: 'report' }), 'This is a report'],
  ['a backup', encodeJson({ schema: 1, kind: 'backup' }), 'Restore from a backup'],
  ['a newer schema', encodeJson({ ...SAMPLE_FILE, schema: 2 }), 'Update the app'],
  ['no schema', encodeJson({ ...SAMPLE_FILE, schema: undefined }), '“schema” must be the number 1'],
  [
    'a budget out of range',
    encodeJson({ ...SAMPLE_FILE, budgetMinutes: 1441 }),
    'the budget must be a whole number from 0 to 1,440.',
  ],
  ['65 jobs', encodeJson({ ...SAMPLE_FILE, candidates: createJobs(65) }), 'at most 64 jobs'],
  ['a null job', encodeJson({ ...SAMPLE_FILE, candidates: [null] }), 'Job 1 must be an object.'],
  [
    'zero minutes',
    encodeWithJob({ minutes: 0 }),
    'Job 2 (Caption): minutes must be a whole number from 1 to 1,440.',
  ],
  [
    'points as text',
    encodeWithJob({ points: '5' }),
    'Job 2 (Caption): points must be a whole number',
  ],
  ['a blank name', encodeWithJob({ name: ' ' }), 'Job 2: name must be text of 1 to 80 characters.'],
  [
    'a must-do above the max',
    encodeWithJob({ minCount: 2 }),
    'must-do count must be no larger than the max count.',
  ],
  ['one byte too many', Buffer.from(SAMPLE_JSON.padEnd(512 * 1024 + 1)), 'too large'],
])('a file with %s is rejected with the cause', (_description, bytes, cause) => {
  expect(parsePlanFile(bytes)).toEqual({ ok: false, message: expect.stringContaining(cause) });
});

test('a file of exactly 512 KiB is accepted', () => {
  expect(parsePlanFile(Buffer.from(SAMPLE_JSON.padEnd(512 * 1024))).ok).toBe(true);
});

test('no bytes make the parser throw', () => {
  const fileArbitrary = fc.oneof(
    fc.uint8Array(),
    fc.jsonValue().map(encodeJson),
    fc
      .tuple(fc.constantFrom(...Object.keys(SAMPLE_FILE)), fc.jsonValue())
      .map(([key, value]) => encodeJson({ ...SAMPLE_FILE, [key]: value })),
    fc.dictionary(fc.constantFrom(...Object.keys(createJob())), fc.jsonValue()).map(encodeWithJob),
  );

  fc.assert(
    fc.property(fileArbitrary, (bytes) => {
      expect(() => parsePlanFile(bytes)).not.toThrow();
    }),
    { numRuns: 500 },
  );
});

test('a value nested 200,000 levels deep is rejected', () => {
  const nestedValue = '['.repeat(200_000) + ']'.repeat(200_000);

  expect(parsePlanFile(Buffer.from(SAMPLE_JSON.replace('"Caption"', nestedValue))).ok).toBe(false);
});
