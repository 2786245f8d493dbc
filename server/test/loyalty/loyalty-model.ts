/**
 * The loyalty rules of a New York barbershop, independent of the server's code. It keeps no card:
 * it replays the payments that are not voided, whereas the server restores snapshots.
 */

export interface ModelPayment {
  chargeId: string;
  paidAt: Date;
  amountCents: number;
  /** Whether it redeemed the oldest available reward. */
  hasRedeemedReward: boolean;
}

interface ModelCard {
  countedAmountsCents: number[];
  rewardCapsCents: number[];
  lastCountedDate?: string;
  lastVisitDate?: string;
}

const LOCAL_DATE_FORMAT = new Intl.DateTimeFormat('sv-SE', { timeZone: 'America/New_York' });

function addSixMonths(localDate: string) {
  const [year, month, day] = localDate.split('-').map(Number);
  const lastDay = new Date(Date.UTC(year, month + 6, 0)).getUTCDate();
  return new Date(Date.UTC(year, month + 5, Math.min(day, lastDay))).toISOString().slice(0, 10);
}

/** Empties `card` if it is expired on `localDate`, and returns whether it is. */
function applyInactivity(card: ModelCard, localDate: string) {
  const isExpired =
    card.lastVisitDate !== undefined && localDate > addSixMonths(card.lastVisitDate);
  if (isExpired) Object.assign(card, { countedAmountsCents: [], rewardCapsCents: [] });
  return isExpired;
}

/** Changes `card`, and returns the payment's outcome. */
function applyPayment(card: ModelCard, { paidAt, amountCents, hasRedeemedReward }: ModelPayment) {
  const localDate = LOCAL_DATE_FORMAT.format(paidAt);
  applyInactivity(card, localDate);
  if (hasRedeemedReward) card.rewardCapsCents.shift();
  if (amountCents === 0) return 'reward_redeemed';

  card.lastVisitDate = localDate;
  if (amountCents < 300) return 'below_minimum';
  if (card.lastCountedDate === localDate) return 'already_counted_today';

  card.lastCountedDate = localDate;
  card.countedAmountsCents.push(amountCents);
  if (card.countedAmountsCents.length < 10) return 'visit_added';

  const totalCents = card.countedAmountsCents.splice(0).reduce((sum, cents) => sum + cents);
  card.rewardCapsCents.push(Math.floor((totalCents + 5) / 10));
  return 'reward_earned';
}

/** Returns each payment's outcome, and the card at `now`, which is undefined without a visit. */
export function replayPayments(payments: ModelPayment[], now: Date) {
  const card: ModelCard = { countedAmountsCents: [], rewardCapsCents: [] };
  const outcomes = payments.map((payment) => applyPayment(card, payment));
  if (!card.lastVisitDate) return { outcomes, card: undefined };

  const isExpired = applyInactivity(card, LOCAL_DATE_FORMAT.format(now));
  return {
    outcomes,
    card: {
      status: isExpired ? 'expired' : 'active',
      count: card.countedAmountsCents.length,
      rewardCapsCents: card.rewardCapsCents,
      lastVisitDate: card.lastVisitDate,
      expiryDate: addSixMonths(card.lastVisitDate),
    },
  };
}

export function getVoidRefusal(payments: ModelPayment[], payment: ModelPayment, now: Date) {
  if (now.getTime() - payment.paidAt.getTime() > 7 * 86_400_000) return 'void_period_expired';
  return payment === payments.at(-1) ? undefined : 'charge_not_latest';
}
