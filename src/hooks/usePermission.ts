import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '@/config/dependencies';
import type { PermissionGate, PermissionState } from '@/device/device';

interface PermissionControl {
  /** Undefined until the system has answered. */
  permission?: PermissionState;
  /** Shows the system's prompt or, when that is no longer possible, opens the settings. */
  requestAccess: () => Promise<void>;
}

/** Checks again on foreground, because the user may be returning from the settings. */
export function usePermission(gate: PermissionGate): PermissionControl {
  const { openSettings } = useDevice();
  const [permission, setPermission] = useState<PermissionState>();

  useEffect(() => {
    void gate.getPermission().then(setPermission);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void gate.getPermission().then(setPermission);
    });
    return () => subscription.remove();
  }, [gate]);

  async function requestAccess(): Promise<void> {
    if (permission === 'blocked') await openSettings();
    else setPermission(await gate.requestPermission());
  }
  return { permission, requestAccess };
}
