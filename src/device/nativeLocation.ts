import * as ExpoLocation from 'expo-location';
import type { Coordinates, Location } from './device';
import { toPermissionState } from './nativePermissions';

const ACCURACIES = {
  approximate: ExpoLocation.Accuracy.Balanced,
  precise: ExpoLocation.Accuracy.Highest,
};

/** expo-location rejects when location services are off. */
async function toCoordinates(
  request: Promise<ExpoLocation.LocationObject | null>,
): Promise<Coordinates | null> {
  const position = await request.catch(() => null);
  return position && { lat: position.coords.latitude, lng: position.coords.longitude };
}

export const nativeLocation: Location = {
  getPermission: async () => toPermissionState(await ExpoLocation.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await ExpoLocation.requestForegroundPermissionsAsync()),
  getLastKnownCoordinates: () => toCoordinates(ExpoLocation.getLastKnownPositionAsync()),
  getCurrentCoordinates: (accuracy) =>
    toCoordinates(
      ExpoLocation.getCurrentPositionAsync({
        accuracy: ACCURACIES[accuracy],
        // An approximate fix is requested on every foreground, which closing Android's dialog triggers.
        mayShowUserSettingsDialog: accuracy === 'precise',
      }),
    ),
};
