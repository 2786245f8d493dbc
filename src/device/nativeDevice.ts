import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { Linking, Share } from 'react-native';
import type { Device } from './device';
import { resolveMapFileUri } from './mapFiles';
import { openCalendarEditor } from './nativeCalendar';
import { nativeCamera } from './nativeCamera';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeCsvFiles } from './nativeFiles';
import { nativeLocation } from './nativeLocation';
import { nativeNotifications } from './nativeNotifications';
import { pickPhoto } from './nativePhotoPicker';
import { nativeSecureStorage } from './nativeSecureStorage';

// By default NetInfo polls a third party's URL. Failed API calls already reveal a dead network.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeDevice: Device = {
  secureStorage: nativeSecureStorage,
  cacheStorage: AsyncStorage,
  csvFiles: nativeCsvFiles,
  openPhoneLink: (scheme, phone) => Linking.openURL(`${scheme}:${phone}`),
  camera: nativeCamera,
  location: nativeLocation,
  notifications: nativeNotifications,
  openCalendarEditor,
  readMapFile: async (fileName) => {
    const uri = await resolveMapFileUri(fileName);
    return uri && new File(uri).text();
  },
  DateTimePicker: NativeDateTimePicker,
  pickPhoto,
  shareText: async (message) => void (await Share.share({ message })),
  openSettings: () => Linking.openSettings(),
  subscribeToConnectivity: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
