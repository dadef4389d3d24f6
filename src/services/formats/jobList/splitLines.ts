import Papa from 'papaparse';

import type { ParseResult } from '../../types';

/** In order of precedence. */
const DELIMITERS = ['\t', ';', ','] as const;
export type Delimiter = (typeof DELIMITERS)[number];

const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

/** Indentation, then up to three bullets, list numbers or checkboxes, as in "- [x] ". */
const LIST_MARKERS =
  /^\s*(?:(?:[-*+–—]|\d{1,3}[.)])(?:\s+|$)|(?:[•◦▪▫‣⁃●○■□·☐☑☒✓✔✅⬜]\ufe0f?|\[[ xX]?\])\s*){1,3}/;

/** Only delimiters, a horizontal rule or a Markdown code fence. */
const BLANK_LINE = /^(?:[\s;,\-_=*]*|```\w*\s*)$/;

function createQuotedCellPattern(delimiters: string): RegExp {
  return new RegExp(`(^|[${delimiters}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiters}]|$)`, 'gm');
}

const QUOTED_CELL = createQuotedCellPattern(DELIMITERS.join(''));

/** One entry of the list. It spans several lines of the text if a quoted cell does. */
export interface ListLine {
  lineNumber: number;
  text: string;
  /** The delimiters that occur outside quotes, in order of precedence. */
  delimiters: Delimiter[];
}

export function stripListMarkers(text: string): string {
  return text.replace(LIST_MARKERS, '');
}

/** Returns the lines that are not blank. */
export function splitLines(rawText: string): ListLine[] {
  const text = rawText.replace(/^\ufeff/, '').replace(LINE_BREAK, '\n');
  // A copy of equal length in which quoted cells hide their delimiters and line breaks.
  const maskedText = text.replace(QUOTED_CELL, (match, delimiter: string) =>
    delimiter.padEnd(match.length, 'x'),
  );

  const lines: ListLine[] = [];
  let offset = 0;
  let lineNumber = 1;
  for (const maskedLine of maskedText.split('\n')) {
    const lineText = text.slice(offset, offset + maskedLine.length);
    const maskedContent = stripListMarkers(maskedLine);
    if (!BLANK_LINE.test(maskedContent)) {
      const delimiters = DELIMITERS.filter((delimiter) => maskedContent.includes(delimiter));
      lines.push({ lineNumber, text: lineText, delimiters });
    }
    offset += maskedLine.length + 1;
    lineNumber += lineText.split('\n').length;
  }
  return lines;
}

/** Returns the untrimmed cells of one line. */
export function splitCells(text: string, delimiter: Delimiter): ParseResult<string[]> {
  // papaparse recognizes a quote only directly after the delimiter.
  const unpaddedText = text.includes('"')
    ? text.replace(createQuotedCellPattern(delimiter), '$1$2')
    : text;
  const { data, errors } = Papa.parse<string[]>(unpaddedText, { delimiter, newline: '\n' });
  if (errors.length === 0 && data.length === 1) return { ok: true, value: data[0] };

  // A cell that only starts with a quotation, such as `"Dune" review`, is not a quoted cell.
  const cells = text.split(delimiter);
  const hasPairedQuotes = cells.every((cell) => cell.split('"').length % 2 === 1);
  return hasPairedQuotes && !text.includes('\n')
    ? { ok: true, value: cells }
    : { ok: false, message: 'A quotation mark is opened but not closed.' };
}
