import { useCallback, useSyncExternalStore } from 'react';
import { getWallClockNow } from '@/utils/dates';

const TICK_MS = 15_000;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

/** Returns the time in `timeZone` in a dayjs `format`, and re-renders only when that text changes. */
export function useWallClock(timeZone: string, format: string): string {
  const getText = useCallback(() => getWallClockNow(timeZone).format(format), [format, timeZone]);
  return useSyncExternalStore(subscribeToTicks, getText);
}
