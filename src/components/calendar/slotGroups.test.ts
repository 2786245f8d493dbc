import { groupSlotsByDayPart } from './slotGroups';

describe('groupSlotsByDayPart', () => {
  it.each([
    ['00:45', 'After midnight'],
    ['05:00', 'Morning'],
    ['11:45', 'Morning'],
    ['12:00', 'Afternoon'],
    ['17:00', 'Evening'],
    ['23:45', 'Evening'],
  ])('puts %s at the business under %s', (time, expectedTitle) => {
    const slot = { start: `2027-01-15T${time}:00+09:00`, staffId: 'staff' };

    expect(groupSlotsByDayPart([slot])).toEqual([{ title: expectedTitle, slots: [slot] }]);
  });
});
