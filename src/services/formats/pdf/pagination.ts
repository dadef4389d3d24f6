/**
 * The printer cannot measure text for us, so pages are filled from upper bounds of row heights.
 *
 * All lengths are CSS pixels. WebKit lays an A4 page out at 744 × 1052 and Chromium at
 * 794 × 1123. The layout is fluid in width and is budgeted for the smaller of the two.
 */
export const LAYOUT = {
  pagePadding: 40,
  /** The height between the paddings, less a margin of safety. */
  contentHeight: 980,
  contentWidth: 664,
  title: { fontSize: 20, lineHeight: 26 },
  /** The page header without the title's lines. */
  headerHeight: 62,
  summaryHeight: 140,
  tableHeaderHeight: 44,
  footerHeight: 32,
  name: { fontSize: 12, lineHeight: 16 },
  /** A row's padding and border. */
  rowSpacing: 13,
} as const;

interface TextStyle {
  fontSize: number;
  lineHeight: number;
}

/** Upper bounds of advance widths in a bold system font, in em. The first match applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[fijlrtI .,:;'!()-]/, 0.46],
  [/[MWmw@%]/, 1.05],
  [/[a-z0-9à-åç-ÿ]/, 0.66],
  [/[!-~]/, 0.82],
  // Kana, ideographs and Hangul.
  [/[\u3000-\u9fff\uac00-\ud7a3]/, 1.02],
  // Arabic word ligatures, long dashes, Javanese and Tamil signs, cuneiform and hieroglyphs.
  [/[\ufdf0-\ufdfd\u2e3a\u2e3b\ua9c1-\ua9c5\u0bf5-\u0bf8\u{12000}-\u{1342f}]/u, 10],
];
const DEFAULT_CHARACTER_WIDTH = 1.4;

function estimateCharacterWidth(character: string): number {
  return (
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH
  );
}

/** Wraps at spaces, and inside a word that is longer than a line, as the stylesheet does. */
export function estimateTextHeight(text: string, style: TextStyle, width: number): number {
  const lineWidth = width / style.fontSize;
  let lineCount = 1;
  let usedWidth = 0;
  function startLineUnlessFits(advance: number): void {
    if (usedWidth === 0 || usedWidth + advance <= lineWidth) return;
    lineCount++;
    usedWidth = 0;
  }

  for (const word of text.split(' ')) {
    const widths = Array.from(word, estimateCharacterWidth);
    startLineUnlessFits(widths.reduce((sum, characterWidth) => sum + characterWidth, 0));
    for (const characterWidth of widths) {
      startLineUnlessFits(characterWidth);
      usedWidth += characterWidth;
    }
    usedWidth += estimateCharacterWidth(' ');
  }
  return lineCount * style.lineHeight;
}

/**
 * Splits `rows` into pages of `pageHeight`, of which the first loses `firstPageOffset`.
 * Returns at least one page, and an empty page only if there are no rows.
 */
export function paginateRows<Row extends { height: number }>(
  rows: Row[],
  pageHeight: number,
  firstPageOffset: number,
): Row[][] {
  const pages: Row[][] = [[]];
  let usedHeight = firstPageOffset;
  for (const row of rows) {
    if (usedHeight + row.height > pageHeight && pages[pages.length - 1].length > 0) {
      pages.push([]);
      usedHeight = 0;
    }
    pages[pages.length - 1].push(row);
    usedHeight += row.height;
  }
  return pages;
}
