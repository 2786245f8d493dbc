import { changeDate, readBookingTime } from './bookingTime';

describe('changeDate', () => {
  it('keeps the wall-clock time across a daylight saving change', () => {
    const bookingTime = { date: '2027-03-13', start: '2027-03-13T10:00:00-05:00' };

    expect(changeDate(bookingTime, '2027-03-15').start).toBe('2027-03-15T10:00:00');
  });
});

describe('readBookingTime', () => {
  it.each(['2027-01-13', '2027-02-30', 'tomorrow'])('replaces the date %s with today', (date) => {
    expect(readBookingTime({ date, time: '10:00' }, '2027-01-14')).toEqual({ date: '2027-01-14' });
  });
});
