import { useEffect, useState } from 'react';

const TICK_MS = 1000;

/** Re-renders its caller every second until `deadlineMs`, so call it in a leaf component. */
export function useSecondsUntil(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const remainingSeconds = Math.max(0, Math.round((deadlineMs - nowMs) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
