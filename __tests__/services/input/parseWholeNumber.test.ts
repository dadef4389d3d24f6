import { parseWholeNumber } from '../../../src/services/input/parseWholeNumber';

test.each([
  '1000',
  ' 1000 ',
  '1,000',
  '1 000',
  '1\u202f000',
  '1’000',
  '０１０００',
  '١٠٠٠',
  '١٬٠٠٠',
  '۱۰۰۰',
  '१०००',
  '\u200f1000',
])('reads %j as 1000', (text) => {
  expect(parseWholeNumber(text)).toEqual({ ok: true, value: 1000 });
});

test('reads several groups', () => {
  expect(parseWholeNumber('1,000,000')).toEqual({ ok: true, value: 1_000_000 });
});

test.each([
  '',
  ' ',
  '1.5',
  '1,5',
  '1.000',
  '0,500',
  '1,000 000',
  '1 2',
  '-3',
  '1e3',
  '0x10',
  '12abc',
  '1²',
  '½',
  '9'.repeat(30),
])('rejects %j', (text) => {
  expect(parseWholeNumber(text)).toEqual({ ok: false, message: expect.any(String) });
});
