import type { ParseResult } from '../types';
import { normalizeNumberText } from './normalizeNumberText';
import { parseWholeNumber } from './parseWholeNumber';

const HOURS_UNIT = '(?:h|hrs?|hours?)\\.?';
const MINUTES_UNIT = '(?:m|mins?|minutes?)\\.?';

/** "1:30", and "1:30:00" as spreadsheets display durations. */
const CLOCK_FORM = /^(\d{1,6}):(\d\d)(?::00)?$/;
/** "1h", "1h30", "1 hour and 30 minutes". */
const HOURS_FORM = new RegExp(
  `^(\\d{1,6}) ?${HOURS_UNIT}(?: ?(?:and )?(\\d{1,6})(?: ?${MINUTES_UNIT})?)?$`,
);
/** "1.5h", "1,5 hours". */
const DECIMAL_HOURS_FORM = new RegExp(`^(\\d{0,6})[.,](\\d{1,6}) ?${HOURS_UNIT}$`);
const MINUTES_SUFFIX = new RegExp(` ?${MINUTES_UNIT}$`);
const UNIT_ONLY = new RegExp(`^(?:${HOURS_UNIT}|${MINUTES_UNIT})$`);
const DECIMAL_NUMBER = /^\d*[.,]\d+$/;

function addHoursAndMinutes(hoursText: string, minutesText = '0'): ParseResult<number> {
  const minutes = Number(minutesText);
  return minutes < 60
    ? { ok: true, value: Number(hoursText) * 60 + minutes }
    : { ok: false, message: 'The minutes after the hours must be under 60.' };
}

function convertDecimalHours(integerText: string, fractionText: string): ParseResult<number> {
  // Scaling to an integer first keeps 4.1 h at exactly 246 minutes.
  const minutes = (Number(integerText + fractionText) * 60) / 10 ** fractionText.length;
  return Number.isInteger(minutes)
    ? { ok: true, value: minutes }
    : { ok: false, message: 'Those hours are not a whole number of minutes.' };
}

/** Returns whole minutes. A number without a unit is always minutes. The schemas check ranges. */
export function parseDuration(text: string): ParseResult<number> {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { ok: false, message: 'Enter a time, such as 45 or 1h30.' };
  if (UNIT_ONLY.test(normalizedText)) {
    return { ok: false, message: `Put a number before “${normalizedText}”.` };
  }

  const hoursMatch = CLOCK_FORM.exec(normalizedText) ?? HOURS_FORM.exec(normalizedText);
  if (hoursMatch) return addHoursAndMinutes(hoursMatch[1], hoursMatch[2]);

  const decimalMatch = DECIMAL_HOURS_FORM.exec(normalizedText);
  if (decimalMatch) return convertDecimalHours(decimalMatch[1], decimalMatch[2]);

  const minutesText = normalizedText.replace(MINUTES_SUFFIX, '');
  const minutes = parseWholeNumber(minutesText);
  if (minutes.ok) return minutes;
  return DECIMAL_NUMBER.test(minutesText)
    ? { ok: false, message: 'Use whole minutes, or add “h” for hours, as in 1.5h.' }
    : { ok: false, message: 'Use minutes or hours, such as 45, 1h30 or 1:30.' };
}
