import { parseDuration } from '../../input/parseDuration';
import type { Job } from '../../model/records';
import { collapseWhitespace, truncateText } from '../../model/text';
import { splitCells, stripListMarkers, type Delimiter, type ListLine } from './splitLines';

export type Column = keyof Job;

export const DEFAULT_COLUMNS: readonly Column[] = ['name', 'minutes', 'points', 'maxCount', 'note'];

const COLUMNS_BY_LABEL = new Map<string, Column>([
  ['name', 'name'],
  ['job', 'name'],
  ['minutes', 'minutes'],
  ['duration', 'minutes'],
  ['points', 'points'],
  ['max', 'maxCount'],
  ['maxcount', 'maxCount'],
  ['note', 'note'],
  ['notes', 'note'],
]);

const MAX_TITLE_LINE_COUNT = 3;
const MAX_QUOTED_LABEL_LENGTH = 30;

export interface Header {
  /** The header's index in the list's lines. The lines before it are titles. */
  lineIndex: number;
  delimiter: Delimiter;
  /** `undefined` for a column without a usable label. */
  columns: (Column | undefined)[];
  error: string | null;
}

function readLabels({ text, delimiters }: ListLine): string[] {
  const cells = splitCells(text, delimiters[0] ?? '\t');
  return cells.ok ? cells.value.map((cell) => collapseWhitespace(cell).trim()) : [];
}

function findColumn(label: string): Column | undefined {
  return COLUMNS_BY_LABEL.get(label.toLowerCase().replace(/[ _-]/g, ''));
}

/** A header names the name column and at least one other. */
export function isHeaderLine(line: ListLine): boolean {
  const columns = readLabels(line).map(findColumn);
  return columns.includes('name') && columns.some((column) => column && column !== 'name');
}

function isLoneNameLabel(line: ListLine): boolean {
  const labels = readLabels(line).filter(Boolean);
  return labels.length === 1 && findColumn(labels[0]) === 'name';
}

/** A line with a bullet or a duration is a job, which must not be dropped as a title. */
function canBeTitle(line: ListLine): boolean {
  const hasDuration = readLabels(line).some((label, index) => index > 0 && parseDuration(label).ok);
  return !hasDuration && stripListMarkers(line.text) === line.text;
}

function findLabelError(labels: string[]): string | null {
  const columns = labels.map(findColumn);
  for (const [index, label] of labels.entries()) {
    if (label === '') continue;
    const quotedLabel = `“${truncateText(label, MAX_QUOTED_LABEL_LENGTH)}”`;
    if (!columns[index]) {
      return `${quotedLabel} is not a known column. Use name, minutes, points, max count or note.`;
    }
    if (columns.indexOf(columns[index]) < index) return `The column ${quotedLabel} appears twice.`;
  }
  return null;
}

export function findHeader(lines: ListLine[]): Header | null {
  let lineIndex = lines.slice(0, MAX_TITLE_LINE_COUNT + 1).findIndex(isHeaderLine);
  // Further down, a lone "Job" could be a job, so it is a header on the first line only.
  if (lineIndex === -1 && lines.length > 1 && isLoneNameLabel(lines[0])) lineIndex = 0;
  if (lineIndex === -1 || !lines.slice(0, lineIndex).every(canBeTitle)) return null;

  const labels = readLabels(lines[lineIndex]);
  return {
    lineIndex,
    delimiter: lines[lineIndex].delimiters[0] ?? '\t',
    columns: labels.map(findColumn),
    error: findLabelError(labels),
  };
}
