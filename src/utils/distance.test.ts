import { formatDistance } from './distance';

describe('formatDistance', () => {
  it.each([
    [320, 'mi', '0.2 mi'],
    [320, 'km', '0.3 km'],
    [40, 'mi', '< 0.1 mi'],
    [9990, 'km', '10 km'],
    [5_570_000, 'km', '5,570 km'],
  ] as const)('formats %d meters in %s as %s', (distanceMeters, unit, expectedText) => {
    expect(formatDistance(distanceMeters, unit)).toBe(expectedText);
  });
});
