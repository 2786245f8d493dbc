const currencyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** "$42.00" */
export function formatCents(amountCents: number): string {
  return currencyFormat.format(amountCents / 100);
}

/** "$28" for whole dollars, otherwise "$28.50". */
export function formatPrice(amountCents: number): string {
  return formatCents(amountCents).replace(/\.00$/, '');
}

const DECIMAL_AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED_AMOUNT = /^(\d{1,3}(?:([.,])\d{3})+)(?!\2)[.,](\d{1,2})$/;

/**
 * Reads an amount typed with a decimal point or comma, with or without "$". Returns undefined for
 * anything else, including "1,250", whose separator could be either kind.
 */
export function parseCents(text: string): number | undefined {
  const amount = text.replace(/[$\s]/g, '');
  const groupedMatch = GROUPED_AMOUNT.exec(amount);
  const [dollars, cents = ''] = groupedMatch
    ? [groupedMatch[1]?.replace(/\D/g, ''), groupedMatch[3]]
    : (DECIMAL_AMOUNT.exec(amount)?.slice(1) ?? []);
  if (!dollars && !cents) return undefined;
  return Number(dollars) * 100 + Number(cents.padEnd(2, '0'));
}
