import { parseDuration } from '../../../src/services/input/parseDuration';

test.each([
  '90',
  '90m',
  '90 min',
  '90 mins.',
  '1h30',
  '1h 30m',
  '1 H 30 MIN',
  '1 hour and 30 minutes',
  '1:30',
  '01:30:00',
  '1.5h',
  '1,5 hours',
  '１ｈ３０',
  '١:٣٠',
])('reads %j as 90 minutes', (text) => {
  expect(parseDuration(text)).toEqual({ ok: true, value: 90 });
});

test.each([
  ['5', 5],
  ['75m', 75],
  ['0', 0],
  ['2h', 120],
  ['1h5', 65],
  ['.5h', 30],
  ['4.1h', 246],
  ['1,440', 1440],
])('reads %j as %i minutes', (text, value) => {
  expect(parseDuration(text)).toEqual({ ok: true, value });
});

test.each([
  ['', 'Enter a time'],
  ['1.5', 'Use whole minutes'],
  ['1.5 min', 'Use whole minutes'],
  ['0.33h', 'not a whole number of minutes'],
  ['1:75', 'under 60'],
  ['1h60', 'under 60'],
  ['h', 'Put a number before “h”'],
  ['1:5', 'such as 45'],
  ['1:30:15', 'such as 45'],
  ['1.5h30', 'such as 45'],
  ['-5', 'such as 45'],
])('rejects %j and names the cause', (text, cause) => {
  expect(parseDuration(text)).toEqual({ ok: false, message: expect.stringContaining(cause) });
});
