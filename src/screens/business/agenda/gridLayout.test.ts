import { assignLanes, clipToDay, getMinuteAtOffset, getVisibleRange, listGaps } from './gridLayout';

function createRange(startMinute: number, endMinute: number) {
  return { startMinute, endMinute };
}

describe('clipToDay', () => {
  const overnight = { start: '2027-01-15T23:30:00-05:00', end: '2027-01-16T00:30:00-05:00' };

  it.each([
    ['2027-01-14', undefined],
    ['2027-01-15', createRange(1410, 1440)],
    ['2027-01-16', createRange(0, 30)],
    ['2027-01-17', undefined],
  ])('gives %s its part of a booking past midnight', (date, expectedRange) => {
    expect(clipToDay(overnight, date)).toEqual(expectedRange);
  });

  it('excludes the day whose midnight is the end', () => {
    const period = { start: '2027-01-15T23:00:00-05:00', end: '2027-01-16T00:00:00-05:00' };

    expect(clipToDay(period, '2027-01-16')).toBeUndefined();
  });

  it('follows the wall clock on the day daylight saving starts', () => {
    const period = { start: '2027-03-14T10:00:00-04:00', end: '2027-03-14T10:30:00-04:00' };

    expect(clipToDay(period, '2027-03-14')).toEqual(createRange(600, 630));
  });

  it('keeps a booking visible when the clocks go back during it', () => {
    const period = { start: '2027-11-07T01:45:00-04:00', end: '2027-11-07T01:15:00-05:00' };

    expect(clipToDay(period, '2027-11-07')).toEqual(createRange(105, 120));
  });
});

describe('assignLanes', () => {
  it('gives adjacent ranges the full width', () => {
    expect(assignLanes([createRange(600, 630), createRange(630, 660)])).toMatchObject([
      { laneIndex: 0, laneCount: 1 },
      { laneIndex: 0, laneCount: 1 },
    ]);
  });

  it('puts a no-show beside the bookings that replace it', () => {
    const ranges = [createRange(600, 660), createRange(615, 630), createRange(630, 690)];

    expect(assignLanes(ranges)).toMatchObject([
      { laneIndex: 0, laneCount: 2 },
      { laneIndex: 1, laneCount: 2 },
      { laneIndex: 1, laneCount: 2 },
    ]);
  });
});

describe('listGaps', () => {
  it('returns the time between and after split hours', () => {
    const hours = [createRange(540, 780), createRange(840, 1080)];

    expect(listGaps(hours, createRange(540, 1140))).toEqual([
      createRange(780, 840),
      createRange(1080, 1140),
    ]);
  });

  it('returns the whole of a day off', () => {
    expect(listGaps([], createRange(540, 1140))).toEqual([createRange(540, 1140)]);
  });
});

describe('getVisibleRange', () => {
  it('rounds out to whole hours and adds one', () => {
    expect(getVisibleRange([createRange(570, 1095)])).toEqual(createRange(540, 1200));
  });

  it('covers both ends of a day with overnight hours', () => {
    expect(getVisibleRange([createRange(0, 120), createRange(1200, 1440)])).toEqual(
      createRange(0, 1440),
    );
  });

  it('fills the screen when the hours are short and late', () => {
    expect(getVisibleRange([createRange(1200, 1440)])).toEqual(createRange(960, 1440));
  });
});

describe('getMinuteAtOffset', () => {
  it('rounds down to the quarter hour', () => {
    expect(getMinuteAtOffset(58, { ...createRange(540, 1140), minuteHeight: 2 })).toBe(555);
  });
});
