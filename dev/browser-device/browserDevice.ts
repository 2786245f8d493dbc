import type { Device, KeyValueStorage } from '@/device/device';
import { resolveMapFileUri } from '@/device/mapFiles';
import { TextDateTimePicker } from '../TextDateTimePicker';
import { browserCsvFiles, chooseFile } from './browserFiles';
import { createPermissionGate } from './browserPermission';
import { BrowserQrScanner } from './BrowserQrScanner';

/** Among the demo businesses. */
const PREVIEW_COORDINATES = { lat: 40.7178, lng: -73.9535 };

/** Separate for each tab, so that one tab can be the owner and another the customer. */
const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export const browserDevice: Device = {
  secureStorage: tabStorage,
  cacheStorage: tabStorage,
  csvFiles: browserCsvFiles,
  openPhoneLink: async (scheme, phone) => window.alert(`The phone opens ${scheme}:${phone}`),
  camera: { ...createPermissionGate('camera'), QrScanner: BrowserQrScanner },
  location: {
    ...createPermissionGate('location'),
    getLastKnownCoordinates: async () => PREVIEW_COORDINATES,
    getCurrentCoordinates: async () => PREVIEW_COORDINATES,
  },
  readMapFile: async (fileName) => {
    const uri = await resolveMapFileUri(fileName);
    return uri && (await fetch(uri)).text();
  },
  notifications: {
    ...createPermissionGate('notifications'),
    replaceSchedule: (notifications) =>
      tabStorage.setItem('notifications', JSON.stringify(notifications)),
    clearAll: () => tabStorage.removeItem('notifications'),
    subscribeToPresses: () => () => undefined,
  },
  openCalendarEditor: async ({ title, start }) => {
    window.alert(`Calendar editor:\n${title}\n${start}`);
    return 'opened';
  },
  DateTimePicker: TextDateTimePicker,
  pickPhoto: async () => {
    const file = await chooseFile('image/*');
    return file && { uri: URL.createObjectURL(file), file };
  },
  shareText: async (message) => window.alert(`Share sheet:\n${message}`),
  openSettings: async () => window.alert('The system settings open here.'),
  subscribeToConnectivity: (listener) => {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), controller);
    }
    return () => controller.abort();
  },
};
