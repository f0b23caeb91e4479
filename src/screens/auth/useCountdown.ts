import { useEffect, useState } from 'react';

export function useCountdown(durationSeconds: number) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(seconds => Math.max(0, seconds - 1)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);
  return {
    remainingSeconds,
    restartCountdown: () => setRemainingSeconds(durationSeconds),
  };
}
