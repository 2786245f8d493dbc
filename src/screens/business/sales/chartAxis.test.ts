import { trimNightHours } from './chartAxis';

function createDay(saleHour: number) {
  return Array.from({ length: 24 }, (_, hour) => ({
    start: `2027-01-14T${String(hour).padStart(2, '0')}:00:00-05:00`,
    saleCount: hour === saleHour ? 1 : 0,
    totalCents: hour === saleHour ? 2800 : 0,
  }));
}

describe('trimNightHours', () => {
  it.each([
    [12, 8, 19],
    [1, 1, 19],
    [23, 8, 23],
  ])('with a sale at hour %i keeps hours %i to %i', (saleHour, firstHour, lastHour) => {
    const buckets = createDay(saleHour);

    expect(trimNightHours(buckets)).toEqual(buckets.slice(firstHour, lastHour + 1));
  });
});
