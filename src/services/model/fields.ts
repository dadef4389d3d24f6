/**
 * Schemas of single fields. Each error message is a noun phrase that states the requirement, so
 * that a form can say "Use …" and a file error can say "minutes must be …".
 */
import { z } from 'zod';

import { MAX_LENGTHS, RANGES, type Range } from '../../config/limits';
import { formatRange } from './display';
import { isWithinLength } from './text';

function createIntegerSchema(range: Range): z.ZodType<number, number> {
  const error = `a whole number ${formatRange(range)}`;
  return z.int({ error }).min(range.min, { error }).max(range.max, { error });
}

function createNameSchema(maxLength: number): z.ZodType<string, string> {
  const error = `text of 1 to ${maxLength} characters`;
  return z
    .string({ error })
    .trim()
    .refine((text) => text !== '' && isWithinLength(text, maxLength), { error });
}

export const budgetSchema = createIntegerSchema(RANGES.budgetMinutes);
export const minutesSchema = createIntegerSchema(RANGES.minutes);
export const pointsSchema = createIntegerSchema(RANGES.points);
export const countSchema = createIntegerSchema(RANGES.count);

export const nameSchema = createNameSchema(MAX_LENGTHS.name);
export const reportTitleSchema = createNameSchema(MAX_LENGTHS.reportTitle);

const noteError = `text of at most ${MAX_LENGTHS.note} characters`;
export const noteSchema = z
  .string({ error: noteError })
  .refine((text) => isWithinLength(text, MAX_LENGTHS.note), { error: noteError });

export const idSchema = z.guid({ error: 'a UUID' });
export const timeSchema = z.iso.datetime({ error: 'a date and time in ISO 8601 form' });

const totalError = 'a whole number of 0 or more';
export const totalSchema = z.int({ error: totalError }).min(0, { error: totalError });
