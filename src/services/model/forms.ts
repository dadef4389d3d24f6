/** Schemas that turn typed text into field values, with messages to show beside the field. */
import { z } from 'zod';

import { DEFAULT_JOB } from '../../config/defaults';
import { MAX_LENGTHS, RANGES, type Range } from '../../config/limits';
import { parseDuration } from '../input/parseDuration';
import { parseWholeNumber } from '../input/parseWholeNumber';
import type { ParseResult } from '../types';
import { formatCount, formatRange } from './display';
import { nameSchema, noteSchema, reportTitleSchema } from './fields';
import { hasValidMinCount, type JobInput } from './records';
import { countCodePoints } from './text';

function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

function parseIntegerField(text: string, range: Range): ParseResult<number> {
  const parsed = parseWholeNumber(text);
  if (parsed.ok && isInRange(parsed.value, range)) return parsed;
  return { ok: false, message: `Use a whole number ${formatRange(range)}.` };
}

function parseDurationField(text: string, range: Range): ParseResult<number> {
  const parsed = parseDuration(text);
  if (!parsed.ok || isInRange(parsed.value, range)) return parsed;
  return { ok: false, message: `Use a whole number of minutes ${formatRange(range)}.` };
}

function parseTextField(
  text: string,
  schema: z.ZodType<string>,
  maxLength: number,
): ParseResult<string> {
  const parsed = schema.safeParse(text);
  if (parsed.success) return { ok: true, value: parsed.data };
  const length = countCodePoints(text);
  const message =
    length > maxLength
      ? `Use at most ${maxLength} characters. This has ${length}.`
      : 'Enter a name.';
  return { ok: false, message };
}

export function parseBudgetField(text: string): ParseResult<number> {
  return parseDurationField(text, RANGES.budgetMinutes);
}

function createFieldSchema<T>(parseField: (text: string) => ParseResult<T>): z.ZodType<T, string> {
  return z.string().transform((text, context) => {
    const parsed = parseField(text);
    if (parsed.ok) return parsed.value;
    context.addIssue(parsed.message);
    return z.NEVER;
  });
}

export const nameFieldSchema = createFieldSchema((text) =>
  parseTextField(text, nameSchema, MAX_LENGTHS.name),
);

export const reportTitleFieldSchema = createFieldSchema((text) =>
  parseTextField(text, reportTitleSchema, MAX_LENGTHS.reportTitle),
);

const countFieldSchema = createFieldSchema((text) => parseIntegerField(text, RANGES.count));

export const planFormSchema = z.object({
  name: nameFieldSchema,
  budgetMinutes: createFieldSchema(parseBudgetField),
});

/** Validates the candidate editor, the Catalog editor and each line of a pasted list. */
export const jobFormSchema = z
  .object({
    name: nameFieldSchema,
    minutes: createFieldSchema((text) => parseDurationField(text, RANGES.minutes)),
    points: createFieldSchema((text) => parseIntegerField(text, RANGES.points)),
    maxCount: countFieldSchema,
    minCount: countFieldSchema,
    note: createFieldSchema((text) => parseTextField(text, noteSchema, MAX_LENGTHS.note)),
  })
  .refine(hasValidMinCount, {
    path: ['maxCount'],
    error: 'The max count can’t be below the must-do count.',
    // By default zod skips a refinement while any field, such as a blank name, is invalid.
    when: ({ issues }) =>
      !issues.some(({ path }) => path?.[0] === 'minCount' || path?.[0] === 'maxCount'),
  });

export type JobFormValues = z.input<typeof jobFormSchema>;

export function toJobFormValues(job: JobInput = DEFAULT_JOB): JobFormValues {
  return {
    name: job.name,
    minutes: String(job.minutes),
    points: String(job.points),
    maxCount: String(job.maxCount),
    minCount: String(job.minCount ?? 0),
    note: job.note,
  };
}

/** "12 points an hour", or nothing while either text is invalid. */
export function describePointsPerHour(minutesText: string, pointsText: string): string | undefined {
  const minutes = parseDurationField(minutesText, RANGES.minutes);
  const points = parseIntegerField(pointsText, RANGES.points);
  if (!minutes.ok || !points.ok) return undefined;
  const roundedRate = Math.round((points.value * 600) / minutes.value) / 10;
  return roundedRate === 0
    ? 'Under 0.1 points an hour'
    : `${formatCount(roundedRate, 'point')} an hour`;
}
