import { MAX_JOB_LIST_BYTES } from '../../../config/limits';
import { formatBytes } from '../../model/display';
import type { Job } from '../../model/records';
import { countUtf8Bytes } from '../../model/text';
import { findHeader } from './header';
import { parseJobLine, type ParsedJob } from './parseJobLine';
import { splitLines } from './splitLines';

export type JobListEntry = { lineNumber: number } & (
  | ({ type: 'job' } & ParsedJob)
  | { type: 'error'; message: string }
  | { type: 'title'; text: string }
);

export interface JobList {
  jobs: Job[];
  errors: { lineNumber: number; message: string }[];
}

/**
 * Returns what each line of `text` is, for a preview. It reads at most `maxJobLineCount` job
 * lines, so that a list far over a cap costs no more than one just over it.
 */
export function parseJobListEntries(text: string, maxJobLineCount = Infinity): JobListEntry[] {
  if (countUtf8Bytes(text) > MAX_JOB_LIST_BYTES) {
    const message = `This text is too long: a list is at most ${formatBytes(MAX_JOB_LIST_BYTES)}.`;
    return [{ lineNumber: 1, type: 'error', message }];
  }

  const lines = splitLines(text);
  const header = findHeader(lines);
  if (header?.error) {
    return [
      { lineNumber: lines[header.lineIndex].lineNumber, type: 'error', message: header.error },
    ];
  }

  const firstJobIndex = header ? header.lineIndex + 1 : 0;
  const titleEntries = lines
    .slice(0, header?.lineIndex ?? 0)
    .map((line): JobListEntry => ({ lineNumber: line.lineNumber, type: 'title', text: line.text }));
  const jobEntries = lines
    .slice(firstJobIndex, firstJobIndex + maxJobLineCount)
    .map((line): JobListEntry => {
      const { lineNumber } = line;
      const parsed = parseJobLine(line, header);
      return parsed.ok
        ? { lineNumber, type: 'job', ...parsed.value }
        : { lineNumber, type: 'error', message: parsed.message };
    });
  return [...titleEntries, ...jobEntries];
}

export function collectJobList(entries: JobListEntry[]): JobList {
  const list: JobList = { jobs: [], errors: [] };
  for (const entry of entries) {
    const { lineNumber } = entry;
    if (entry.type === 'job') list.jobs.push(entry.job);
    if (entry.type === 'error') list.errors.push({ lineNumber, message: entry.message });
  }
  return list;
}

/** Reads one job a line: name, minutes, points, max count, note. Never throws. */
export function parseJobList(text: string): JobList {
  return collectJobList(parseJobListEntries(text));
}
