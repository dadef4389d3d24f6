import { jobFormSchema, toJobFormValues } from '../../../src/services/model/forms';

function parseForm(texts) {
  return jobFormSchema.safeParse({ ...toJobFormValues(), name: 'Job', ...texts });
}

function getMessages(texts) {
  return parseForm(texts).error?.issues.map(({ message }) => message) ?? [];
}

test('a name alone is a valid job', () => {
  expect(parseForm({ name: '  Tidy  ' }).data).toEqual({
    name: 'Tidy',
    minutes: 30,
    points: 1,
    maxCount: 1,
    minCount: 0,
    note: '',
  });
});

test('a note keeps its whitespace, so that saving it unchanged is no edit', () => {
  expect(parseForm({ note: ' Imported\n' }).data.note).toBe(' Imported\n');
});

test('80 emoji count as 80 characters', () => {
  expect(getMessages({ name: '🎉'.repeat(80) })).toEqual([]);
});

test.each([
  [{ name: '   ' }, 'Enter a name.'],
  [{ name: 'x'.repeat(81) }, 'Use at most 80 characters. This has 81.'],
  [{ note: 'x'.repeat(501) }, 'Use at most 500 characters. This has 501.'],
  [{ minutes: '24h1' }, 'Use a whole number of minutes from 1 to 1,440.'],
  [{ points: '1,000,001' }, 'Use a whole number from 1 to 1,000,000.'],
  [{ maxCount: '100' }, 'Use a whole number from 0 to 99.'],
  [{ minCount: '2' }, 'The max count can’t be below the must-do count.'],
])('rejects %j', (texts, message) => {
  expect(getMessages(texts)).toEqual([message]);
});

test('reports a max below the must-do count while the name is still blank', () => {
  expect(getMessages({ name: '', minCount: '2' })).toContain(
    'The max count can’t be below the must-do count.',
  );
});
