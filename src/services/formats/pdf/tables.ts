import escapeHtml from 'escape-html';

import { formatDelta, formatNumber, getJobColor } from '../../model/display';
import type { SnapshotCandidate } from '../../model/records';
import {
  buildDeltaRows,
  buildResultRows,
  listRowFigures,
  type Batch,
} from '../../model/resultRows';
import { collapseWhitespace } from '../../model/text';
import { estimateTextHeight, LAYOUT } from './pagination';

interface TableRow {
  html: string;
  /** An upper bound, in CSS pixels. */
  height: number;
}

export interface Table {
  headerHtml: string;
  rows: TableRow[];
}

/** Widths by header label. The name column takes the rest of the page. */
type ValueColumns = Record<string, number>;

const POSITION_COLUMN_WIDTH = 38;

const RESULT_COLUMNS: ValueColumns = {
  'Minutes<br>each': 52,
  'Points<br>each': 70,
  Chosen: 52,
  Max: 36,
  Unselected: 68,
  'Total<br>minutes': 52,
  'Total<br>points': 78,
};

const DELTA_COLUMNS: ValueColumns = { 'Budget A': 100, 'Budget B': 100, Change: 110 };

function getNameWidth(columns: ValueColumns): number {
  return Object.values(columns).reduce(
    (rest, width) => rest - width,
    LAYOUT.contentWidth - POSITION_COLUMN_WIDTH,
  );
}

function buildHeaderHtml(columns: ValueColumns): string {
  const valueCells = Object.entries(columns).map(
    ([label, width]) => `<th style="width:${width}px">${label}</th>`,
  );
  return `<tr><th style="width:${POSITION_COLUMN_WIDTH}px">#</th><th>Job</th>${valueCells.join('')}</tr>`;
}

function buildCellsHtml(values: string[]): string {
  return values.map((value) => `<td>${value}</td>`).join('');
}

function buildJobRow(
  columns: ValueColumns,
  { index, name, minCount }: { index: number; name: string; minCount: number },
  isZero: boolean,
  values: string[],
): TableRow {
  const singleLineName = collapseWhitespace(name);
  const swatch = `<span class="swatch" style="background:${getJobColor(index)}"></span>`;
  const mustDo = minCount > 0 ? `<div class="must-do">Must do ${minCount}</div>` : '';
  const nameCell = `<td class="name"><bdi>${escapeHtml(singleLineName)}</bdi>${mustDo}</td>`;
  return {
    html: `<tr${isZero ? ' class="zero"' : ''}><td>${swatch}${index + 1}</td>${nameCell}${buildCellsHtml(values)}</tr>`,
    height:
      estimateTextHeight(singleLineName, LAYOUT.name, getNameWidth(columns)) +
      (mustDo ? LAYOUT.name.lineHeight : 0) +
      LAYOUT.rowSpacing,
  };
}

function buildTotalRow(label: string, valueA: number, valueB: number): TableRow {
  const values = [formatNumber(valueA), formatNumber(valueB), formatDelta(valueB - valueA)];
  return {
    html: `<tr class="emphasis"><td></td><td>${label}</td>${buildCellsHtml(values)}</tr>`,
    height: LAYOUT.name.lineHeight + LAYOUT.rowSpacing,
  };
}

export function buildResultTable(candidates: SnapshotCandidate[], batch: Batch): Table {
  return {
    headerHtml: buildHeaderHtml(RESULT_COLUMNS),
    rows: buildResultRows(candidates, batch).map((row) =>
      buildJobRow(
        RESULT_COLUMNS,
        row,
        row.chosenCount === 0,
        listRowFigures(row).map(formatNumber),
      ),
    ),
  };
}

export function buildDeltaTable(
  candidates: SnapshotCandidate[],
  batchA: Batch,
  batchB: Batch,
): Table {
  return {
    headerHtml: buildHeaderHtml(DELTA_COLUMNS),
    rows: [
      buildTotalRow('Points', batchA.totalPoints, batchB.totalPoints),
      buildTotalRow('Minutes used', batchA.usedMinutes, batchB.usedMinutes),
      ...buildDeltaRows(candidates, batchA, batchB).map((row) =>
        buildJobRow(DELTA_COLUMNS, row, row.countA + row.countB === 0, [
          `${row.countA} of ${row.maxCount}`,
          `${row.countB} of ${row.maxCount}`,
          formatDelta(row.countDelta),
        ]),
      ),
    ],
  };
}
