import { parseDuration } from '../../input/parseDuration';
import { jobFormSchema, toJobFormValues } from '../../model/forms';
import { copyJob } from '../../model/job';
import type { Job } from '../../model/records';
import { collapseWhitespace } from '../../model/text';
import type { ParseResult } from '../../types';
import { DEFAULT_COLUMNS, isHeaderLine, type Column, type Header } from './header';
import { splitCells, stripListMarkers, type Delimiter, type ListLine } from './splitLines';

export interface ParsedJob {
  job: Job;
  /** The columns that the line left empty, which took their default values. */
  defaultedColumns: Column[];
}

type Columns = readonly (Column | undefined)[];

const TOTAL_ROW_NAME = /^ ?(?:(?:grand |sub)?totals?|sum):? ?$/i;

const COLUMN_LABELS: Record<Column, string> = {
  name: 'Name',
  minutes: 'Minutes',
  points: 'Points',
  maxCount: 'Max count',
  note: 'Note',
};

/**
 * Returns a number such as "1,000" that the comma delimiter may have cut in two. Three digits
 * with a leading zero are never a value of their own. "1,200" in the minutes column is also a
 * valid duration, so it counts unless a header confirms the number of cells.
 */
function findSplitNumber(cells: string[], columns: Columns, hasHeader: boolean): string | null {
  const isCellCountConfirmed = hasHeader && cells.length === columns.length;
  for (let index = 0; index < cells.length - 1; index++) {
    const column = columns[index];
    const joinedText = `${cells[index]},${cells[index + 1]}`.trim();
    if (column !== 'minutes' && column !== 'points') continue;
    if (!/^[1-9]\d{0,2},\d{3}$/.test(joinedText)) continue;
    const isValidWhenJoined = jobFormSchema.shape[column].safeParse(joinedText).success;
    if (joinedText.includes(',0') || (isValidWhenJoined && !isCellCountConfirmed))
      return joinedText;
  }
  return null;
}

function validateCells(cells: string[], columns: Columns): ParseResult<ParsedJob> {
  const texts: Partial<Record<Column, string>> = {};
  for (const [index, cell] of cells.entries()) {
    const column = columns[index];
    if (cell.trim() === '') continue;
    if (!column) {
      const message = `Value ${index + 1} has no column. If it is part of a note, put the note in quotes.`;
      return { ok: false, message };
    }
    texts[column] = column === 'name' ? collapseWhitespace(stripListMarkers(cell)) : cell.trim();
  }
  if (!texts.name) return { ok: false, message: 'The job’s name is missing.' };

  if (TOTAL_ROW_NAME.test(texts.name) && (texts.minutes || texts.points)) {
    return { ok: false, message: 'This looks like a row of totals. Delete it, or rename the job.' };
  }

  const parsed = jobFormSchema.safeParse({ ...toJobFormValues(), ...texts });
  if (!parsed.success) {
    const { path, message } = parsed.error.issues[0];
    return { ok: false, message: `${COLUMN_LABELS[path[0] as Column]}: ${message}` };
  }
  const defaultedColumns = DEFAULT_COLUMNS.filter((column) => !(column in texts));
  return { ok: true, value: { job: copyJob(parsed.data), defaultedColumns } };
}

function chooseDelimiter(line: ListLine, header: Header | null): Delimiter {
  if (header && line.delimiters.includes(header.delimiter)) return header.delimiter;
  return line.delimiters[0] ?? '\t';
}

/** A marker alone in the first cell, before a duration, is an empty name and not a bullet. */
function stripLineMarkers(text: string): string {
  const content = stripListMarkers(text);
  const markers = text.slice(0, text.length - content.length);
  const isNameCell = markers.endsWith('\t') && parseDuration(content.split('\t')[0]).ok;
  return isNameCell ? text : content;
}

export function parseJobLine(line: ListLine, header: Header | null): ParseResult<ParsedJob> {
  if (line.text.trimStart().startsWith('|')) {
    return { ok: false, message: 'Separate the values with semicolons instead of “|”.' };
  }
  const columns = header?.columns ?? DEFAULT_COLUMNS;
  const delimiter = chooseDelimiter(line, header);
  const text = columns[0] === 'name' ? stripLineMarkers(line.text) : line.text;
  const cells = splitCells(text, delimiter);
  if (!cells.ok) return cells;

  const splitNumber = delimiter === ',' && findSplitNumber(cells.value, columns, header !== null);
  if (splitNumber) {
    return {
      ok: false,
      message: `“${splitNumber}” could be one number or two. Separate the values with semicolons.`,
    };
  }

  const parsed = validateCells(cells.value, columns);
  if (parsed.ok) return parsed;
  if (isHeaderLine(line))
    return { ok: false, message: 'A header belongs above the first job, once.' };
  const mayBeOneName = delimiter === ',' && !/\d/.test(text);
  return mayBeOneName
    ? {
        ok: false,
        message: `${parsed.message} If the comma is part of the name, end the line with “;”.`,
      }
    : parsed;
}
