import type { PaymentResult } from '@/api/generated';
import { formatCardCount, OUTCOME_LABELS, STAMP_COUNT } from '@/components/loyalty/cardText';
import { formatCents } from '@/utils/money';

interface PaymentText {
  title: string;
  message: string;
}

const COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

function describeOutcome({ outcome, card, earnedCapCents }: PaymentResult): PaymentText {
  switch (outcome) {
    case 'visit_added':
      return {
        title: `Visit added (${formatCardCount(card.count)})`,
        message: `${COUNT_WORDS[STAMP_COUNT - card.count - 1]} more and the next one's a Treat.`,
      };
    case 'reward_earned':
      return {
        title: 'Reward ready',
        message: `You earned a Treat worth up to ${formatCents(earnedCapCents ?? 0)}.`,
      };
    case 'reward_redeemed':
      return {
        title: OUTCOME_LABELS[outcome],
        message: 'This one was free. Your next visit counts as usual.',
      };
    case 'already_counted_today':
      return {
        title: OUTCOME_LABELS[outcome],
        message: 'Your payment is recorded. One visit counts each day.',
      };
    case 'below_minimum':
      return {
        title: OUTCOME_LABELS[outcome],
        message: 'Your payment is recorded. Visits count from $3.',
      };
  }
}

export function describePayment(result: PaymentResult): PaymentText {
  const text = describeOutcome(result);
  if (!result.hasRedeemedReward || result.outcome === 'reward_redeemed') return text;
  return {
    ...text,
    message: `Your Treat took ${formatCents(result.charge.discountCents)} off. ${text.message}`,
  };
}
