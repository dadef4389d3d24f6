import * as fc from 'fast-check';

import { buildFileName } from '../../../src/services/formats/fileName';

test.each([
  ['Content desk · 120 min', 'Content-desk-120-min.pdf'],
  ['../x|y', 'x-y.pdf'],
  ['=1+1', '1-1.pdf'],
  ['<script>', 'script.pdf'],
  ['a"b,c', 'a-b-c.pdf'],
  ['週次レポート', '週次レポート.pdf'],
  ['हिन्दी योजना', 'हिन्दी-योजना.pdf'],
  ['❤️ ?#%', 'report.pdf'],
  ['CON', 'CON-report.pdf'],
])('names %j as %j', (title, expected) => {
  expect(buildFileName(title, 'report', 'pdf')).toBe(expected);
});

test('cuts a long name at a character boundary within 100 bytes', () => {
  expect(buildFileName('週'.repeat(120), 'plan', 'json')).toBe(`${'週'.repeat(31)}.json`);
});

test('any title gives only letters, digits and hyphens', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 120 }), (title) => {
      expect(buildFileName(title, 'plan', 'csv')).toMatch(/^[\p{L}\p{N}\p{M}-]+\.csv$/u);
    }),
  );
});
