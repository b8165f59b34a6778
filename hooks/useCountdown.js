import { useEffect, useState } from 'react';

/** Counts against the clock, so time spent in the mail app counts too. */
export default function useCountdown(seconds) {
  const [startTime, setStartTime] = useState(Date.now);
  const [now, setNow] = useState(startTime);
  const elapsedSeconds = Math.max(Math.floor((now - startTime) / 1000), 0);
  const secondsLeft = Math.max(seconds - elapsedSeconds, 0);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { secondsLeft, restart: () => setStartTime(Date.now()) };
}
