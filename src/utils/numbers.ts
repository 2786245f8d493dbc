/** `toLocaleString` would construct a format for every call, which is slow on Hermes. */
const numberFormat = new Intl.NumberFormat('en-US');

/** "1,250" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
