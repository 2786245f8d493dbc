import type { PayOutcome } from '@/api/generated';
import type { IconName, Tone } from '@/design-system';

export const OUTCOME_ICONS: Record<PayOutcome, { name: IconName; tone: Tone }> = {
  visit_added: { name: 'check-bold', tone: 'success' },
  reward_earned: { name: 'gift', tone: 'rewardSolid' },
  reward_redeemed: { name: 'gift-open', tone: 'reward' },
  already_counted_today: { name: 'calendar-check', tone: 'neutral' },
  below_minimum: { name: 'cash-minus', tone: 'neutral' },
};
