import { getPeriod, listStripDays } from './agendaPeriod';

describe('getPeriod', () => {
  it.each([
    ['2027-02-07', { startDate: '2027-02-01', endDate: '2027-02-07' }],
    ['2027-02-08', { startDate: '2027-02-08', endDate: '2027-02-14' }],
  ])('puts %s in a week from Monday to Sunday', (date, expectedPeriod) => {
    expect(getPeriod('week', date)).toEqual(expectedPeriod);
  });
});

describe('listStripDays', () => {
  it('includes a selected date far from today', () => {
    expect(listStripDays('2026-06-01', '2027-01-14', undefined, [])).toContainEqual({
      date: '2026-06-01',
    });
  });

  it('marks only the days of an all-day closure as closed', () => {
    const closures = [
      { isAllDay: true, startDate: '2027-01-20', endDate: '2027-01-21' },
      { isAllDay: false, startDate: '2027-01-22', endDate: '2027-01-22' },
    ];

    const days = listStripDays('2027-01-14', '2027-01-14', undefined, closures);

    expect(days.filter((day) => day.unavailableLabel).map((day) => day.date)).toEqual([
      '2027-01-20',
      '2027-01-21',
    ]);
  });
});
