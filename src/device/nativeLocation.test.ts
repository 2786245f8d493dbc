import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import { nativeLocation } from './nativeLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, Highest: 5 },
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 40.7, longitude: -74 } })),
  getLastKnownPositionAsync: jest.fn(),
}));

it('returns the current position as lat and lng', async () => {
  expect(await nativeLocation.getCurrentCoordinates('precise')).toEqual({ lat: 40.7, lng: -74 });
});

it('returns null when location services are off', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValueOnce(new Error('Services are disabled'));

  expect(await nativeLocation.getCurrentCoordinates('precise')).toBeNull();
});

it('returns null when no position is known yet', async () => {
  jest.mocked(getLastKnownPositionAsync).mockResolvedValueOnce(null);

  expect(await nativeLocation.getLastKnownCoordinates()).toBeNull();
});

it("does not show Android's settings dialog for an approximate position", async () => {
  await nativeLocation.getCurrentCoordinates('approximate');

  expect(getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: 3,
    mayShowUserSettingsDialog: false,
  });
});
