/** "1,250" */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
