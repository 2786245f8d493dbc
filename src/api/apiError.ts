import { isAxiosError } from 'axios';
import type { Problem, ProblemCode } from './generated';

/** `no_connection` covers timeouts, refused connections and 5xx, except a failed code delivery. */
export type ErrorCode =
  Exclude<ProblemCode, 'internal_error' | 'service_unavailable'> | 'no_connection';

export type ApiError = Partial<Omit<Problem, 'code'>> & { code: ErrorCode };

export function toApiError(error: unknown): ApiError {
  const problem = isAxiosError<Partial<Problem> | undefined>(error)
    ? error.response?.data
    : undefined;
  const code = problem?.code;
  // A proxy or captive portal answers without a problem document.
  if (!code || code === 'internal_error' || code === 'service_unavailable')
    return { code: 'no_connection' };
  return { ...problem, code };
}

/** Narrows the `error` of a query or mutation. */
export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return codes.some((code) => (error as Partial<ApiError> | undefined)?.code === code);
}
