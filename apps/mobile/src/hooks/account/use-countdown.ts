import { useEffect, useState } from 'react';

/** Whole seconds left, by the clock, since timers stop while the user is in their mail app. */
export function useCountdown(): [secondsLeft: number, start: (seconds: number) => void] {
  const [{ endsAt, left }, setCountdown] = useState({ endsAt: 0, left: 0 });
  const running = left > 0;
  useEffect(() => {
    if (!running) return;
    const read = () => Math.max(0, Math.round((endsAt - Date.now()) / 1000));
    const timer = setInterval(() => setCountdown({ endsAt, left: read() }), 1000);
    return () => clearInterval(timer);
  }, [endsAt, running]);
  return [left, (seconds) => setCountdown({ endsAt: Date.now() + seconds * 1000, left: seconds })];
}
