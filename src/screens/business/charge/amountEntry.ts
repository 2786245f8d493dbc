import { LIMITS } from '@/api/generated';
import { formatPrice } from '@/utils/money';

const LIMIT_MESSAGE = `A charge can be up to ${formatPrice(LIMITS.chargeSubtotalCents)}.`;

export type KeypadKey = `${number}` | 'delete' | 'clear';

export interface AmountEntry {
  cents: number;
  /** False for an amount that came from service prices, which the next digit replaces. */
  isTyped: boolean;
  errorMessage?: string;
}

/** Digits enter from the right, as on a card terminal: 4, 2, 00 gives $42.00. */
export function applyKey(entry: AmountEntry, key: KeypadKey): AmountEntry {
  if (key === 'clear') return { cents: 0, isTyped: true };
  if (key === 'delete') return { cents: Math.floor(entry.cents / 10), isTyped: true };
  const cents = Number(`${entry.isTyped ? entry.cents : ''}${key}`);
  return cents > LIMITS.chargeSubtotalCents
    ? { ...entry, errorMessage: LIMIT_MESSAGE }
    : { cents, isTyped: true };
}

/** `priceCents` is negative for a service that is removed. */
export function addPrice(entry: AmountEntry, priceCents: number): AmountEntry {
  return { cents: Math.max(0, entry.cents + priceCents), isTyped: false };
}

/** Returns the reason that `cents` cannot be charged, if there is one. */
export function findAmountError(cents: number): string | undefined {
  if (cents === 0) return 'Enter an amount first.';
  return cents > LIMITS.chargeSubtotalCents ? LIMIT_MESSAGE : undefined;
}
