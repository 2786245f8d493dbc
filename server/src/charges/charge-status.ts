import type { ChargeRow } from '../database/tables/loyalty.js';
import { ProblemError } from '../http/problem.js';
import { MINUTE_MS } from '../time/durations.js';
import type { ChargeStatus } from './charges.schemas.js';

export const CHARGE_LIFETIME_MS = 15 * MINUTE_MS;

export function getChargeStatus(
  charge: Pick<ChargeRow, 'status' | 'expiresAt'>,
  now: Date,
): ChargeStatus {
  return charge.status === 'pending' && now >= charge.expiresAt ? 'expired' : charge.status;
}

const PROBLEM_CODES_BY_STATUS = {
  paid: 'charge_already_paid',
  expired: 'charge_expired',
  cancelled: 'charge_cancelled',
  voided: 'charge_cancelled',
} as const;

export function createNotPendingError(
  chargeId: string,
  status: Exclude<ChargeStatus, 'pending'>,
): ProblemError {
  return new ProblemError(
    PROBLEM_CODES_BY_STATUS[status],
    `chargeId ${chargeId} must be pending, but is ${status}`,
  );
}
