import type { ComponentType } from 'react';

/** `denied` can still be requested again. `blocked` can only be changed in the system settings. */
export type PermissionState = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface PermissionGate {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
}

export interface Camera extends PermissionGate {
  /** Fills its parent. The camera runs while it is mounted. */
  QrScanner: ComponentType<QrScannerProps>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Location extends PermissionGate {
  /** Resolves without waiting for a fix. */
  getLastKnownCoordinates: () => Promise<Coordinates | null>;
  /** Can take many seconds. Returns null when location services are off or there is no fix. */
  getCurrentCoordinates: (accuracy: 'approximate' | 'precise') => Promise<Coordinates | null>;
}

export interface PickedPhoto {
  uri: string;
  /** The value of an upload's `file` field. */
  file: Blob;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** The value of an upload's `file` field. */
  file: Blob;
  /** Deletes the app's copy. The user's original stays. */
  deleteCopy: () => void;
}

export interface CsvFiles {
  /** Returns null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Resolves when the share sheet closes. */
  shareFile: (fileName: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Deletes what picking and sharing left behind, for example when the app was quit meanwhile. */
  deleteTemporaryFiles: () => void;
}

export interface CalendarEvent {
  title: string;
  /** ISO 8601 with an offset, as is `end`. */
  start: string;
  end: string;
  timeZone: string;
  location: string;
  notes: string;
}

/** Android does not report whether the user saved the event, so neither does `opened`. */
export type CalendarEditorResult = 'opened' | 'permission_denied' | 'unavailable';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  deliverAtMs: number;
}

export interface LocalNotifications extends PermissionGate {
  /** Makes `notifications` the only pending ones. */
  replaceSchedule: (notifications: ScheduledNotification[]) => Promise<void>;
  /** Cancels the pending notifications and removes the delivered ones. */
  clearAll: () => Promise<void>;
  /** Also reports, once, the press that launched the app. Returns the function that unsubscribes. */
  subscribeToPresses: (listener: (id: string) => void) => () => void;
}

export interface DateTimePickerProps {
  title: string;
  /** `date` values are YYYY-MM-DD. `time` values are HH:MM, on a quarter hour. */
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  /** Called after `onConfirm` too. */
  onClose: () => void;
}

/** Everything that needs the phone's hardware or operating system. */
export interface Device {
  secureStorage: KeyValueStorage;
  cacheStorage: KeyValueStorage;
  csvFiles: CsvFiles;
  /** Opens the phone's dialler or messages app. */
  openPhoneLink: (scheme: 'tel' | 'sms', phone: string) => Promise<void>;
  camera: Camera;
  location: Location;
  notifications: LocalNotifications;
  /** Opens the system's editor with `event` filled in. */
  openCalendarEditor: (event: CalendarEvent) => Promise<CalendarEditorResult>;
  /** Reads a bundled file of map tiles. Returns null for open sea, which has no file. */
  readMapFile: (fileName: string) => Promise<string | null>;
  /** Open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Returns null when the user cancels. */
  pickPhoto: (shape: 'square' | 'original') => Promise<PickedPhoto | null>;
  shareText: (message: string) => Promise<void>;
  openSettings: () => Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => () => void;
}
