import { setItemAsync } from 'expo-secure-store';
import { nativeSecureStorage } from './nativeSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('stores a value that a backup cannot copy to another phone', async () => {
  await nativeSecureStorage.setItem('sessionToken', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('sessionToken', 'secret', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
