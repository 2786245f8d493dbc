import { z } from 'zod';
import { PROBLEM_STATUSES, type ProblemCode } from './problem-codes.js';

/** An RFC 9457 problem document. */
export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(PROBLEM_STATUSES) as ProblemCode[]).meta({ id: 'ProblemCode' }),
    detail: z.string(),
    errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
    retryAfterSeconds: z.int().optional(),
    conflict: z
      .object({ id: z.string(), name: z.string() })
      .optional()
      .describe('The existing record that caused the refusal.'),
  })
  .meta({ id: 'Problem' });

export type Problem = z.infer<typeof problemSchema>;
type ProblemExtensions = Pick<Problem, 'errors' | 'retryAfterSeconds' | 'conflict'>;

export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(detail);
  }
}

export function createNotFoundError(parameterName: string, id: string): ProblemError {
  return new ProblemError('not_found', `${parameterName} ${id} was not found`);
}

export function createInvalidInputError(errors: NonNullable<Problem['errors']>): ProblemError {
  const detail = errors
    .map(({ path, message }) => (path ? `${path}: ${message}` : message))
    .join('; ');
  return new ProblemError('invalid_input', detail, { errors });
}
