import { Param } from '@nestjs/common';
import { z } from 'zod';
import { LIMITS } from './limits.js';

export const idSchema = z.uuid().toLowerCase();

/** Declares a path parameter that must be a UUID. */
export function IdParam(parameterName: string): ParameterDecorator {
  return Param(parameterName, { schema: z.uuid(`${parameterName} must be a UUID`).toLowerCase() });
}

/** Trimmed, NFC-normalized text that PostgreSQL can store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .max(maxLength)
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'must not contain NUL or unpaired surrogates',
    );
}

/** Text in which every run of whitespace becomes one space. */
export function createSingleLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).overwrite((text) => text.replaceAll(/\s+/g, ' '));
}

export const nameSchema = createSingleLineSchema(LIMITS.nameLength).min(1);

export const searchTextSchema = createSingleLineSchema(LIMITS.nameLength);

const SUPPORTED_YEAR = /^20\d\d-/;
const SUPPORTED_YEAR_MESSAGE = 'year must be between 2000 and 2099';

export const localDateSchema = z.iso
  .date()
  .refine((date) => SUPPORTED_YEAR.test(date), SUPPORTED_YEAR_MESSAGE);

export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((instant) => SUPPORTED_YEAR.test(instant), SUPPORTED_YEAR_MESSAGE)
  .transform((instant) => new Date(instant));

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Reads a number from a query string. Unlike `z.coerce`, it rejects an empty value. */
export function createQueryNumberSchema(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}

export function createIdListSchema(maxCount: number): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .max(maxCount)
    .refine((ids) => new Set(ids).size === ids.length, 'must not contain duplicates');
}
