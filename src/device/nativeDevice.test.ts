import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import { nativeDevice } from './nativeDevice';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: mockTileFile.uri }) }) },
}));
jest.mock('./mapAssets', () => ({ MAP_ASSETS: { '2_2': 1 } }));
jest.mock('./nativeCalendar', () => ({}));
jest.mock('./NativeDateTimePicker', () => ({}));
jest.mock('./nativeNotifications', () => ({}));

const mockTileFile = new File(Paths.cache, '2_2.tiles');

it.each([
  [true, true],
  [false, false],
  [null, true],
])("reports NetInfo's isConnected %s as %s", (isConnected, expectedValue) => {
  const listener = jest.fn();
  nativeDevice.subscribeToConnectivity(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

it('reads a bundled map file', async () => {
  mockTileFile.create();
  mockTileFile.write('{"6/18/24":{}}');

  expect(await nativeDevice.readMapFile('2_2')).toBe('{"6/18/24":{}}');
});

it('returns null for a map file that is not bundled', async () => {
  expect(await nativeDevice.readMapFile('0_0')).toBeNull();
});
