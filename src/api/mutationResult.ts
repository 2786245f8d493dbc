import { hasErrorCode } from './apiError';

/** The part of a mutation's result that says whether it failed. */
export interface MutationResult {
  error?: unknown;
}

/** `not_found` counts as success: a retry after a lost response finds the record already deleted. */
export function isRecordDeleted({ error }: MutationResult): boolean {
  return !error || hasErrorCode(error, 'not_found');
}
