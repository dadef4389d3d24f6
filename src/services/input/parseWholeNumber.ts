import type { ParseResult } from '../types';
import { normalizeNumberText } from './normalizeNumberText';

const PLAIN_DIGITS = /^\d+$/;
/** A dot is not a group separator: "1.000" is 1 in some locales and 1000 in others. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}([, '’])\d{3}(\1\d{3}){0,4}$/;

/** Checks syntax only. The schemas check ranges. */
export function parseWholeNumber(text: string): ParseResult<number> {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { ok: false, message: 'Enter a number.' };
  if (!PLAIN_DIGITS.test(normalizedText) && !GROUPED_DIGITS.test(normalizedText)) {
    return { ok: false, message: 'Use a whole number, such as 12.' };
  }
  const value = Number(normalizedText.replace(/\D/g, ''));
  return Number.isSafeInteger(value)
    ? { ok: true, value }
    : { ok: false, message: 'That number is too large.' };
}
