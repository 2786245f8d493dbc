import { hash } from 'node:crypto';
import { z } from 'zod';
import { idSchema } from './input-schemas.js';
import { ProblemError } from './problem.js';

/** For a create that has no JSON body to carry its id. */
export const createQuerySchema = z.object({
  id: idSchema.optional().describe('Repeating the request with the same id adds nothing.'),
});
export type CreateQuery = z.infer<typeof createQuerySchema>;

/** Identifies a create request by its caller and its parsed body, whose key order the schema fixes. */
export function hashRequest(callerId: string, body: object): string {
  return hash('sha256', JSON.stringify([callerId, body]), 'base64url');
}

/** A repeated create returns the existing record only if it is the same request. */
export function assertSameRequest(
  existing: { id: string; requestHash: string | null },
  requestHash: string,
): void {
  if (existing.requestHash !== requestHash) {
    throw new ProblemError(
      'id_conflict',
      `id ${existing.id} is already used by a different request`,
    );
  }
}
