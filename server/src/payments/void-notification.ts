import type { ChargeRow } from '../database/tables/loyalty.js';

const DOLLAR_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

const CARD_EFFECTS = {
  reward_earned: 'The visit and the Treat it earned were taken off your card.',
  visit_added: 'The visit was taken off your card.',
  already_counted_today: 'Your visit count is unchanged.',
  below_minimum: 'Your visit count is unchanged.',
  reward_redeemed: 'Your visit count is unchanged.',
};

export function buildVoidNotification(
  { amountCents, outcome, rewardId }: ChargeRow,
  businessName: string,
): { title: string; body: string } {
  const sentences = [
    `${businessName} voided your ${DOLLAR_FORMAT.format(amountCents / 100)} payment.`,
    outcome && CARD_EFFECTS[outcome],
    rewardId && 'The Treat you used went back on your card.',
  ];
  return { title: 'Payment voided', body: sentences.filter(Boolean).join(' ') };
}
