/** Code points of zero in the Arabic-Indic, Persian, Devanagari, Bengali and Thai digit blocks. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Returns `text` trimmed, in lower case, with ASCII digits, separators and single spaces.
 * NFKC applies to full-width forms only: over the whole text it would turn "1²" into "12".
 */
export function normalizeNumberText(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u0660-\u0e59]/g, toAsciiDigit)
    .replace(/\u066b/g, '.') // Arabic decimal separator
    .replace(/\u066c/g, ',') // Arabic thousands separator
    .replace(/[\u061c\u200b\u200e\u200f]/g, '') // Direction marks and the zero-width space
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
