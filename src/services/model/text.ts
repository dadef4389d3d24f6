export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isWithinLength(text: string, maxCodePoints: number): boolean {
  // A string never has more code points than UTF-16 units, so most text needs no counting.
  return text.length <= maxCodePoints || countCodePoints(text) <= maxCodePoints;
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Cuts `text` to `maxCodePoints`, of which the last is an ellipsis. */
export function truncateText(text: string, maxCodePoints: number): string {
  if (isWithinLength(text, maxCodePoints)) return text;
  const codePoints = Array.from(text).slice(0, maxCodePoints - 1);
  return `${codePoints.join('').trimEnd()}…`;
}

/** Appends `suffix`, cutting `text` so that the result has at most `maxCodePoints`. */
export function appendSuffix(text: string, suffix: string, maxCodePoints: number): string {
  return truncateText(text, maxCodePoints - countCodePoints(suffix)) + suffix;
}

/** Replaces each run of whitespace, line breaks included, with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}
