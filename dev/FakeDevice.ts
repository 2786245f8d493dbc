import type {
  CalendarEditorResult,
  CalendarEvent,
  Coordinates,
  Device,
  KeyValueStorage,
  PermissionGate,
  PermissionState,
  PickedPhoto,
  QrScannerProps,
  ScheduledNotification,
} from '@/device/device';
import { useEffect } from 'react';
import { FakeCsvFiles } from './FakeCsvFiles';
import { TextDateTimePicker } from './TextDateTimePicker';

class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  getItem = async (key: string): Promise<string | null> => this.values.get(key) ?? null;
  setItem = async (key: string, value: string): Promise<void> => void this.values.set(key, value);
  removeItem = async (key: string): Promise<void> => void this.values.delete(key);
}

class FakePermissionGate implements PermissionGate {
  permission: PermissionState = 'granted';
  /** What the user answers to the system's prompt. */
  promptAnswer: PermissionState = 'granted';
  getPermission = async (): Promise<PermissionState> => this.permission;
  requestPermission = async (): Promise<PermissionState> => (this.permission = this.promptAnswer);
}

class FakeCamera extends FakePermissionGate {
  /** Defined while the camera runs. Call it to show the camera a code. */
  showCode?: (text: string) => void;

  readonly QrScanner = createQrScanner((onScan) => (this.showCode = onScan));
}

function createQrScanner(
  setScanListener: (onScan?: QrScannerProps['onScan']) => void,
): (props: QrScannerProps) => null {
  return function FakeQrScanner({ onScan }) {
    useEffect(() => {
      setScanListener(onScan);
      return () => setScanListener(undefined);
    }, [onScan]);
    return null;
  };
}

class FakeLocation extends FakePermissionGate {
  coordinates: Coordinates | null = { lat: 40.72, lng: -73.95 };
  getLastKnownCoordinates = async (): Promise<Coordinates | null> => this.coordinates;
  getCurrentCoordinates = async (): Promise<Coordinates | null> => this.coordinates;
}

class FakeNotifications extends FakePermissionGate {
  scheduled: ScheduledNotification[] = [];
  private pressListener?: (id: string) => void;
  private launchId?: string;

  replaceSchedule = async (notifications: ScheduledNotification[]): Promise<void> =>
    void (this.scheduled = notifications);
  clearAll = async (): Promise<void> => void (this.scheduled = []);

  subscribeToPresses = (listener: (id: string) => void): (() => void) => {
    this.pressListener = listener;
    if (this.launchId) listener(this.launchId);
    this.launchId = undefined;
    return () => (this.pressListener = undefined);
  };

  /** Before the app is launched, this is the press that launches it. */
  pressNotification(id: string): void {
    if (this.pressListener) this.pressListener(id);
    else this.launchId = id;
  }
}

/** The device of screen tests. Its fields set what it returns and record the app's calls. */
export class FakeDevice implements Device {
  readonly secureStorage = new FakeStorage();
  readonly cacheStorage = new FakeStorage();
  readonly csvFiles = new FakeCsvFiles();
  readonly camera = new FakeCamera();
  readonly location = new FakeLocation();
  readonly notifications = new FakeNotifications();
  readonly DateTimePicker = TextDateTimePicker;

  readonly calendarEvents: CalendarEvent[] = [];
  calendarEditorResult: CalendarEditorResult = 'opened';
  openCalendarEditor = async (event: CalendarEvent): Promise<CalendarEditorResult> => {
    this.calendarEvents.push(event);
    return this.calendarEditorResult;
  };

  readonly mapFiles = new Map<string, string>();
  readMapFile = async (fileName: string): Promise<string | null> =>
    this.mapFiles.get(fileName) ?? null;

  pickedPhoto: PickedPhoto | null = { uri: 'file:///photo.jpg', file: new Blob(['photo']) };
  pickPhoto = async (): Promise<PickedPhoto | null> => this.pickedPhoto;

  readonly sharedMessages: string[] = [];
  shareText = async (message: string): Promise<void> => void this.sharedMessages.push(message);

  readonly openedPhoneLinks: string[] = [];
  openPhoneLink = async (scheme: string, phone: string): Promise<void> =>
    void this.openedPhoneLinks.push(`${scheme}:${phone}`);

  openSettingsCount = 0;
  openSettings = async (): Promise<void> => void (this.openSettingsCount += 1);

  /** Call it to report that the phone has gone online or offline. */
  setConnected: (isConnected: boolean) => void = () => undefined;
  subscribeToConnectivity = (listener: (isConnected: boolean) => void): (() => void) => {
    this.setConnected = listener;
    return () => undefined;
  };
}
