import { PermissionStatus } from 'expo';
import { toPermissionState } from './nativePermissions';

it.each([
  { status: PermissionStatus.GRANTED, canAskAgain: false, expectedState: 'granted' },
  { status: PermissionStatus.UNDETERMINED, canAskAgain: true, expectedState: 'undetermined' },
  { status: PermissionStatus.DENIED, canAskAgain: true, expectedState: 'denied' },
  { status: PermissionStatus.DENIED, canAskAgain: false, expectedState: 'blocked' },
])(
  'reads $status with canAskAgain $canAskAgain as $expectedState',
  ({ status, canAskAgain, expectedState }) => {
    const granted = status === PermissionStatus.GRANTED;

    const state = toPermissionState({ status, canAskAgain, granted, expires: 'never' });

    expect(state).toBe(expectedState);
  },
);
