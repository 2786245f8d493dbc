import type { Card, PayOutcome } from '@/api/generated';
import { formatCount } from '@/utils/text';

export const STAMP_COUNT = 10;

/** "7/10" */
export function formatCardCount(count: number): string {
  return `${count}/${STAMP_COUNT}`;
}

export function describeCardProgress({
  count,
  status,
  rewards,
}: Pick<Card, 'count' | 'status' | 'rewards'>): string {
  if (status === 'expired') return 'Visit again to restart';
  if (rewards.length > 0) return `${formatCount(rewards.length, 'Treat')} ready`;
  const remainingCount = STAMP_COUNT - count;
  return remainingCount === 1
    ? '1 more visit earns a Treat'
    : `${remainingCount} more earn a Treat`;
}

export const OUTCOME_LABELS: Record<PayOutcome, string> = {
  visit_added: 'Visit counted',
  reward_earned: 'Treat earned',
  reward_redeemed: 'Treat used',
  already_counted_today: 'Already counted today',
  below_minimum: 'Below minimum',
};
