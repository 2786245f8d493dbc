import { formatDate, formatMinutes, formatTime, formatTimeOfDay, getWallClockNow } from './dates';

beforeEach(() => jest.setSystemTime(new Date('2027-03-15T04:30:00Z')));

it("shows the business's wall clock on a phone in Tokyo", () => {
  expect(new Date().getTimezoneOffset()).toBe(-540);
  expect(formatTime('2027-03-15T15:00:00-04:00')).toBe('3:00\u00A0PM');
});

it('reads the current wall clock of a zone just after midnight', () => {
  expect(getWallClockNow('America/New_York').format('YYYY-MM-DD HH:mm')).toBe('2027-03-15 00:30');
});

it('adds the year to a date of another year', () => {
  expect([formatDate('2027-07-04'), formatDate('2029-07-04')]).toEqual(['Jul 4', 'Jul 4, 2029']);
});

it('omits the minutes of a whole hour', () => {
  expect([formatTimeOfDay('19:00'), formatTimeOfDay('09:30')]).toEqual([
    '7\u00A0PM',
    '9:30\u00A0AM',
  ]);
});

it('splits a duration into hours and minutes', () => {
  expect([45, 60, 75].map(formatMinutes)).toEqual(['45 min', '1 h', '1 h 15 min']);
});
