import { hash } from 'node:crypto';
import { ProblemError } from './problem.js';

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
