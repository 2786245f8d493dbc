import { formatCents, formatPrice, parseCents } from './money';

it.each([
  ['12,50', 1250],
  ['12.50', 1250],
  ['$12.5', 1250],
  [' 12 $', 1200],
  ['.5', 50],
  ['12.', 1200],
  ['0', 0],
  ['1,250.00', 125000],
  ['1.250,5', 125050],
])('parses %j as %d cents', (text, expectedCents) => {
  expect(parseCents(text)).toBe(expectedCents);
});

it.each(['', '$', '.', 'abc', '-5', '1,250', '12.505', '1.250.50'])('refuses %j', (text) => {
  expect(parseCents(text)).toBeUndefined();
});

it('formats cents with grouping and two decimals', () => {
  expect(formatCents(527000)).toBe('$5,270.00');
});

it('omits the decimals of a whole price', () => {
  expect([formatPrice(2800), formatPrice(2850)]).toEqual(['$28', '$28.50']);
});
