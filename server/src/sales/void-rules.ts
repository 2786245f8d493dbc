import { type MemberRule, satisfiesRule } from '../access/access-rule.js';
import type { Member } from '../access/principals.js';
import { addMilliseconds, DAY_MS } from '../time/durations.js';

const VOID_PERIOD_MS = 7 * DAY_MS;

export const VOID_ACCESS_RULE: MemberRule = { allOf: ['charge', 'sales'] };

/** Each is also the problem code with which the void route refuses. */
export const VOID_REFUSALS = [
  'permission_denied',
  'void_period_expired',
  'charge_not_latest',
] as const;
type VoidRefusal = (typeof VOID_REFUSALS)[number];

/** Returns why `member` cannot void a paid sale, or null when they can. */
export function getVoidRefusal(
  sale: { paidAt: Date; hasLaterPayment: boolean },
  member: Member,
  now: Date,
): VoidRefusal | null {
  if (now > addMilliseconds(sale.paidAt, VOID_PERIOD_MS)) return 'void_period_expired';
  if (sale.hasLaterPayment) return 'charge_not_latest';
  return satisfiesRule(member, VOID_ACCESS_RULE) ? null : 'permission_denied';
}
