import Papa from 'papaparse';

import type { Report } from '../model/records';
import { buildResultRows, listRowFigures } from '../model/resultRows';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** papaparse's default pattern misses a formula that spans lines or follows whitespace. */
const FORMULA_PREFIX = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

const COLUMNS = [
  'budget',
  'position',
  'name',
  'minutes',
  'points',
  'chosen',
  'max',
  'unselected',
  'minutesContribution',
  'pointsContribution',
];

/** Returns one row per candidate per budget. */
export function buildReportCsv({ candidates, resultA, resultB }: Report): string {
  const results = resultB ? [resultA, resultB] : [resultA];
  const rows = results.flatMap((result) =>
    buildResultRows(candidates, result).map((row) => [
      result.budgetMinutes,
      row.index + 1,
      row.name,
      ...listRowFigures(row),
    ]),
  );
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([COLUMNS, ...rows], { newline: '\r\n', escapeFormulae: FORMULA_PREFIX })
  );
}

/** Reads an exported CSV back as cells, header row first. */
export function parseCsvCells(text: string): string[][] {
  return Papa.parse<string[]>(text, { delimiter: ',', newline: '\r\n' }).data;
}
