import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** The whole seconds until `endTimeMs`. It reads the clock, because a phone suspends timers in the background. */
export function useCountdown(endTimeMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const updateTime = () => setNowMs(Date.now());
    const timer = setInterval(() => {
      updateTime();
      if (Date.now() >= endTimeMs) {
        clearInterval(timer);
      }
    }, TICK_INTERVAL_MS);
    updateTime();
    return () => clearInterval(timer);
  }, [endTimeMs]);
  return Math.max(0, Math.round((endTimeMs - nowMs) / 1000));
}
