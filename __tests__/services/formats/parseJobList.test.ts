import * as fc from 'fast-check';
import Papa from 'papaparse';

import {
  parseJobList,
  parseJobListEntries,
} from '../../../src/services/formats/jobList/parseJobList';

const DEFAULTS = { minutes: 30, points: 1, maxCount: 1, note: '' };
const REEL = { name: 'Edit reel', minutes: 75, points: 8, maxCount: 2, note: '' };
const PLANTS = { ...DEFAULTS, name: 'Water plants' };

test.each([
  ['semicolons', 'Edit reel; 1h15; 8; 2\nWater plants'],
  ['commas', 'Edit reel, 75, 8, 2\nWater plants'],
  ['spreadsheet cells', 'Edit reel\t1:15:00\t8\t2\t\r\nWater plants\t\t\t\t\r\n'],
  ['CR line endings', 'Edit reel;75;8;2\rWater plants\r'],
  ['Unicode line separators', 'Edit reel;75;8;2\u2028Water plants'],
  ['a byte-order mark', '\ufeffName;Minutes;Points;Max\nEdit reel;75;8;2\nWater plants'],
  ['blank lines and empty rows', '\n\nEdit reel;75;8;2\n;;;\n \t\n---\n- \nWater plants\n'],
  ['a code fence', '```csv\nEdit reel,75,8,2\nWater plants\n```'],
  ['dashes', '- Edit reel; 75; 8; 2\n- Water plants'],
  ['numbering', '1. Edit reel; 75; 8; 2\n2) Water plants'],
  ['checkboxes', '- [x] Edit reel; 75; 8; 2\n☐ Water plants'],
  ['tab-indented bullets', '\t•\tEdit reel; 75; 8; 2\n\t◦\tWater plants'],
  ['quoted cells', '"Edit reel", "1,25 hours", "8", "2"\n"Water plants"'],
  ['a header', 'name,minutes,points,max count,note\nEdit reel,75,8,2,\nWater plants,,,,'],
  ['a reordered header', 'MAX\tPoints\tJob\tDuration\n2\t8\tEdit reel\t75\n\t\tWater plants\t'],
  [
    'a title above the header',
    'Friday, week 2\n\nJob;Minutes;Points;Max\nEdit reel;75;8;2\nWater plants',
  ],
  ['an empty first column', '\tJob\tMinutes\tPoints\tMax\n\tEdit reel\t75\t8\t2\n\tWater plants'],
  ['a different delimiter on each line', 'Edit reel,75,8,2\nWater plants;30'],
])('a list with %s gives the same jobs as a clean list', (_description, text) => {
  expect(parseJobList(text)).toEqual({ jobs: [REEL, PLANTS], errors: [] });
});

test.each([
  ['Call bank, soon; 15', { name: 'Call bank, soon', minutes: 15 }],
  ['Call bank, soon;', { name: 'Call bank, soon' }],
  ['Edit; cut\t15', { name: 'Edit; cut', minutes: 15 }],
  ['Pitch; 15; 1,000', { name: 'Pitch', minutes: 15, points: 1000 }],
  ['Pitch,15,"1,000"', { name: 'Pitch', minutes: 15, points: 1000 }],
  ['Pitch,15,100,2', { name: 'Pitch', minutes: 15, points: 100, maxCount: 2 }],
  ['Pitch,15,1,1,"first; then, last"', { name: 'Pitch', minutes: 15, note: 'first; then, last' }],
  ['Pitch\t\t\t\t"two\nlines"', { name: 'Pitch', note: 'two\nlines' }],
  ['"Dune" review\t15', { name: '"Dune" review', minutes: 15 }],
  ['Cut 5" tiles; 15', { name: 'Cut 5" tiles', minutes: 15 }],
  ['-5% sale post', { name: '-5% sale post' }],
  ['1.5 mile run', { name: '1.5 mile run' }],
  ['Name\nPitch', { name: 'Pitch' }],
])('reads %j', (text, fields) => {
  expect(parseJobList(text)).toEqual({ jobs: [{ ...DEFAULTS, ...fields }], errors: [] });
});

test('a first line is a job when no header follows it', () => {
  expect(parseJobList('Saturday\nWater plants').jobs).toEqual([
    { ...DEFAULTS, name: 'Saturday' },
    PLANTS,
  ]);
});

test.each([
  ['Call bank, soon', 1, 'If the comma is part of the name'],
  ['Edit reel,30,1,000', 1, '“1,000” could be one number or two'],
  ['Edit reel,1,200', 1, '“1,200” could be one number or two'],
  ['name,minutes,points,max\nEdit reel,30,1,000', 2, 'could be one number or two'],
  ['Fine; 5\n\nEdit; 0', 3, 'Minutes: Use a whole number of minutes from 1 to 1,440.'],
  ['Edit; 5; 1.5', 1, 'Points: Use a whole number'],
  ['\t30\t5', 1, 'name is missing'],
  ['Edit,5,1,1,first, then', 1, 'Value 6 has no column'],
  ['"Edit, 5\nFine', 1, 'not closed'],
  ['Name;Minutes;Owner\nEdit;5;Me', 1, '“Owner” is not a known column'],
  ['Name;Minutes;Duration', 1, 'appears twice'],
  ['Edit; 5\nName;Minutes\nFine;5', 2, 'A header belongs above the first job'],
  ['Edit\t30\t5\nTotal\t30\t5', 2, 'a row of totals'],
  ['-\t30\t5', 1, 'name is missing'],
  ['☐\t1h\t5', 1, 'name is missing'],
  ['| Edit | 30 |', 1, 'instead of “|”'],
  ['A\t\t\t\t"two\nlines"\nB\tsoon', 3, 'Minutes:'],
])('%j is an error on line %i', (text, lineNumber, cause) => {
  expect(parseJobList(text).errors).toEqual([
    { lineNumber, message: expect.stringContaining(cause) },
  ]);
});

test('text over 512 KiB is refused whole', () => {
  expect(parseJobList('週\n'.repeat(131_073))).toEqual({
    jobs: [],
    errors: [{ lineNumber: 1, message: expect.stringContaining('512 KiB') }],
  });
});

test('the preview names the values that took a default', () => {
  expect(parseJobListEntries('Edit; ; 8')[0].defaultedColumns).toEqual([
    'minutes',
    'maxCount',
    'note',
  ]);
});

test('rows that a spreadsheet writes give the same jobs', () => {
  const cellText = fc
    .string({ unit: fc.constantFrom(...'ab ,;"週') })
    .map((text) => `x${text.replace(/ +/g, ' ')}x`);
  const jobArbitrary = fc.record({
    name: cellText,
    minutes: fc.integer({ min: 1, max: 1440 }),
    points: fc.integer({ min: 1, max: 1_000_000 }),
    maxCount: fc.integer({ min: 0, max: 99 }),
    note: fc.array(cellText, { maxLength: 3 }).map((lines) => lines.join('\n')),
  });

  fc.assert(
    fc.property(
      fc.array(jobArbitrary, { minLength: 1 }),
      fc.constantFrom('\t', ';', ','),
      (jobs, delimiter) => {
        expect(parseJobList(Papa.unparse(jobs, { delimiter }))).toEqual({ jobs, errors: [] });
      },
    ),
    { numRuns: 300 },
  );
});

test('no text makes the parser throw', () => {
  const token = fc.constantFrom(
    '\t',
    ';',
    ',',
    '"',
    '\n',
    '\r',
    ' ',
    '- ',
    '[x]',
    'name',
    'max',
    '1',
    '000',
    'h',
    '\ufeff',
    '\ud83c',
  );

  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.string({ unit: token, maxLength: 40, size: 'max' }),
      ),
      (text) => {
        expect(() => parseJobList(text)).not.toThrow();
      },
    ),
    { numRuns: 2000 },
  );
});
