import { formatPeriod } from './salesText';

describe('formatPeriod', () => {
  it.each([
    ['2027-01-04', '2027-01-10', 'Jan 4 – 10'],
    ['2027-03-29', '2027-04-04', 'Mar 29 – Apr 4'],
    ['2026-12-07', '2026-12-13', 'Dec 7 – 13, 2026'],
  ])('formats the week from %s to %s as "%s"', (startDate, endDate, expectedText) => {
    expect(formatPeriod({ period: 'week', startDate, endDate })).toBe(expectedText);
  });
});
