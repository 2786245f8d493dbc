import { render, screen } from '@testing-library/react-native';
import { HoursTable } from './HoursTable';

const HOURS = [
  { weekday: 4, open: '09:00', close: '13:00' },
  { weekday: 4, open: '14:00', close: '18:00' },
];

it.each([
  ['America/New_York', 'Thursday · Today · 9 AM – 1 PM · 2 PM – 6 PM'],
  ['Asia/Tokyo', 'Friday · Today · Closed'],
])('marks the day that is today in %s', (timeZone, expectedLabel) => {
  render(<HoursTable hours={HOURS} timeZone={timeZone} />);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
