import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
// FlashList renders only what it has measured. Its own set-up file does the same, but for an older export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

configure({ asyncUtilTimeout: 2000 });

// The preset reports a font scale of 2, which selects the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// React captures a stack trace for each element that it creates, which is slow at Jest's 100 frames.
Error.stackTraceLimit = 10;

/** Every test starts on Thursday 14 January 2027, at 10:30 in New York. */
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T10:30:00-05:00') }));
afterEach(() => jest.clearAllTimers());
