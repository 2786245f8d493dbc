import type { PermissionGate, PermissionState } from '@/device/device';

/** Granted, unless `sessionStorage["permission.<name>"]` holds another state. */
export function createPermissionGate(permissionName: string): PermissionGate {
  const storageKey = `permission.${permissionName}`;
  const getPermission = async (): Promise<PermissionState> =>
    (sessionStorage.getItem(storageKey) as PermissionState | null) ?? 'granted';
  return {
    getPermission,
    requestPermission: async () => {
      if ((await getPermission()) === 'undetermined') sessionStorage.removeItem(storageKey);
      return getPermission();
    },
  };
}
