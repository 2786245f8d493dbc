import { z } from 'zod';
import { LIMITS } from '@/api/generated';
import { formatNumber } from './numbers';

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`);
}

export function createNameSchema(requiredMessage: string): z.ZodString {
  return createTextSchema(LIMITS.nameLength).min(1, requiredMessage);
}
