import { addRange, formatRange } from './weeklyHours';

it.each([
  ['09:00', '18:30', '9\u00A0AM – 6:30\u00A0PM'],
  ['20:00', '02:00', '8\u00A0PM – 2\u00A0AM (next day)'],
  ['16:00', '00:00', '4\u00A0PM – 12\u00A0AM'],
  ['00:00', '00:00', '24 hours'],
])('formats %s to %s as "%s"', (open, close, expectedText) => {
  expect(formatRange({ open, close })).toBe(expectedText);
});

it('adds a range an hour after one that ends before lunch', () => {
  expect(addRange([{ open: '08:00', close: '12:15' }])).toEqual([
    { open: '08:00', close: '12:15' },
    { open: '13:15', close: '15:15' },
  ]);
});
