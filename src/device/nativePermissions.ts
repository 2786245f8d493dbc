import type { PermissionResponse } from 'expo';
import type { PermissionState } from './device';

export function toPermissionState({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}
