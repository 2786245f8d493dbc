import { describe, expect, it } from 'vitest';
import { calculateOpenStatus } from '../../src/discovery/open-status.js';

type Interval = [weekday: number, open: string, close: string];

function getStatus(intervals: Interval[], now: string, closures: [string, string][] = []) {
  return calculateOpenStatus(
    {
      timeZone: 'America/New_York',
      hours: intervals.map(([weekday, open, close]) => ({ weekday, open, close })),
      closures: closures.map(([start, end]) => [Date.parse(start), Date.parse(end)]),
    },
    new Date(now),
  );
}

const buildOpenStatus = (closesAt: string | null) => ({ isOpen: true, closesAt, opensAt: null });
const buildClosedStatus = (opensAt: string | null) => ({ isOpen: false, closesAt: null, opensAt });
const buildDailyHours = (open: string, close: string) =>
  [0, 1, 2, 3, 4, 5, 6].map((weekday): Interval => [weekday, open, close]);

describe('weekly hours', () => {
  const mondayHours: Interval[] = [
    [1, '09:00', '13:00'],
    [1, '14:00', '18:00'],
  ];

  it.each([
    ['before opening', '2027-02-01T08:59:59-05:00', buildClosedStatus('2027-02-01T09:00:00-05:00')],
    ['at opening', '2027-02-01T09:00-05:00', buildOpenStatus('2027-02-01T13:00:00-05:00')],
    ['between intervals', '2027-02-01T13:30-05:00', buildClosedStatus('2027-02-01T14:00:00-05:00')],
    ['at closing', '2027-02-01T18:00-05:00', buildClosedStatus('2027-02-08T09:00:00-05:00')],
    [
      'before a daylight saving change',
      '2027-03-13T12:00-05:00',
      buildClosedStatus('2027-03-15T09:00:00-04:00'),
    ],
  ])('reports the next change %s', (_description, now, expectedStatus) => {
    expect(getStatus(mondayHours, now)).toEqual(expectedStatus);
  });

  it("is open early on Sunday during Saturday's overnight hours", () => {
    expect(getStatus([[6, '20:00', '02:00']], '2027-02-07T01:00-05:00')).toEqual(
      buildOpenStatus('2027-02-07T02:00:00-05:00'),
    );
  });

  it("joins overnight hours with the next day's interval", () => {
    const hours: Interval[] = [
      [1, '20:00', '02:00'],
      [2, '02:00', '06:00'],
    ];

    expect(getStatus(hours, '2027-02-01T21:00-05:00')).toEqual(
      buildOpenStatus('2027-02-02T06:00:00-05:00'),
    );
  });

  it('has no closing time when open around the clock', () => {
    expect(getStatus(buildDailyHours('00:00', '00:00'), '2027-02-01T03:00-05:00')).toEqual(
      buildOpenStatus(null),
    );
  });

  it('has no opening time without hours', () => {
    expect(getStatus([], '2027-02-01T12:00-05:00')).toEqual(buildClosedStatus(null));
  });
});

describe('closures', () => {
  const hours = buildDailyHours('09:00', '18:00');
  const now = '2027-02-01T10:00-05:00';

  it('closes early for a closure that starts later today', () => {
    expect(getStatus(hours, now, [['2027-02-01T15:00-05:00', '2027-02-02T00:00-05:00']])).toEqual(
      buildOpenStatus('2027-02-01T15:00:00-05:00'),
    );
  });

  it('reopens at the end of a closure within opening hours', () => {
    expect(getStatus(hours, now, [['2027-02-01T09:00-05:00', '2027-02-01T11:00-05:00']])).toEqual(
      buildClosedStatus('2027-02-01T11:00:00-05:00'),
    );
  });

  it('reopens at the first opening time after consecutive closures', () => {
    const status = getStatus(hours, now, [
      ['2027-02-20T08:00-05:00', '2027-03-01T00:00-05:00'],
      ['2027-02-01T00:00-05:00', '2027-02-20T00:00-05:00'],
    ]);

    expect(status).toEqual(buildClosedStatus('2027-03-01T09:00:00-05:00'));
  });
});
