import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { openCalendarEditor } from './nativeCalendar';

const EVENT = {
  title: 'Cut at Northside Barbers',
  start: '2027-01-15T10:00:00-05:00',
  end: '2027-01-15T10:30:00-05:00',
  timeZone: 'America/New_York',
  location: '12 Main Street',
  notes: '',
};

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: async () => ({ granted: false }),
}));

function setPlatform(name: 'ios' | 'android', version: string | number) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => setPlatform('ios', '18.1'));
afterEach(() => jest.restoreAllMocks());

it("opens the editor with the booking's instants and zone", async () => {
  await openCalendarEditor(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      startDate: new Date('2027-01-15T15:00:00Z'),
      endDate: new Date('2027-01-15T15:30:00Z'),
      timeZone: 'America/New_York',
    }),
  );
});

it.each([
  ['ios', '16.7', 'permission_denied'],
  ['ios', '17.0', 'opened'],
  ['android', 30, 'opened'],
] as const)('without a permission, %s %s gives %s', async (name, version, expectedResult) => {
  setPlatform(name, version);

  expect(await openCalendarEditor(EVENT)).toBe(expectedResult);
});

it('reports a phone without a calendar app', async () => {
  jest.mocked(createEventInCalendarAsync).mockRejectedValueOnce(new Error('No activity found'));

  expect(await openCalendarEditor(EVENT)).toBe('unavailable');
});
