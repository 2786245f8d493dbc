import { useState } from 'react';
import { useDevice } from '@/config/dependencies';
import type { Coordinates } from '@/device/device';

const FIX_TIMEOUT_MS = 15_000;

export type PositionStatus = 'idle' | 'locating' | 'denied' | 'blocked' | 'unavailable';

interface CurrentPosition {
  status: PositionStatus;
  requestPosition: () => Promise<void>;
}

/** Asks for the location permission if needed, then for one precise fix. */
export function useCurrentPosition(onFix: (coordinates: Coordinates) => void): CurrentPosition {
  const { location } = useDevice();
  const [status, setStatus] = useState<PositionStatus>('idle');

  async function requestPosition(): Promise<void> {
    setStatus('locating');
    const permission = await location.requestPermission();
    if (permission !== 'granted') return setStatus(permission === 'blocked' ? 'blocked' : 'denied');

    const coordinates = await Promise.race([
      location.getCurrentCoordinates('precise'),
      new Promise<null>((resolve) => setTimeout(() => resolve(null), FIX_TIMEOUT_MS)),
    ]);
    setStatus(coordinates ? 'idle' : 'unavailable');
    if (coordinates) onFix(coordinates);
  }
  return { status, requestPosition };
}
