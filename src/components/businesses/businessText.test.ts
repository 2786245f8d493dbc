import { describeOpenStatus } from './businessText';

describe('describeOpenStatus on Thursday at 10:30 in New York', () => {
  it.each([
    ['2027-01-14T19:00:00-05:00', 'Open until 7\u00A0PM'],
    ['2027-01-15T02:00:00-05:00', 'Open until Fri 2\u00A0AM'],
    ['2027-01-15T02:00:00+09:00', 'Open until 2\u00A0AM'],
    [null, 'Open 24 hours'],
    ['2027-01-13T19:00:00-05:00', undefined],
  ])('describes closesAt %s as %s', (closesAt, expectedText) => {
    expect(describeOpenStatus({ isOpen: true, closesAt, opensAt: null })).toBe(expectedText);
  });

  it.each([
    ['2027-01-14T11:30:00-05:00', 'Closed until 11:30\u00A0AM'],
    ['2027-01-18T09:00:00-05:00', 'Closed until Mon 9\u00A0AM'],
    ['2027-01-21T09:00:00-05:00', 'Closed until Jan 21'],
    [null, 'Closed'],
  ])('describes opensAt %s as %s', (opensAt, expectedText) => {
    expect(describeOpenStatus({ isOpen: false, closesAt: null, opensAt })).toBe(expectedText);
  });
});
