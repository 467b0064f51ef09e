import { useEffect, useState } from 'preact/hooks';

// performance.now() is monotonic, so changing the device's clock does not move a countdown.
let serverTimeOriginMs = 0;

export function synchronizeServerClock(serverNow: string): void {
  serverTimeOriginMs = Date.parse(serverNow) - performance.now();
}

function getServerTimeMs(): number {
  return serverTimeOriginMs + performance.now();
}

export function getRemainingMs(instant: string): number {
  return Math.max(0, Date.parse(instant) - getServerTimeMs());
}

/** Renders the calling component again every second. */
export function useRemainingMs(instant: string): number {
  const [, setTickTimeMs] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTickTimeMs(performance.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return getRemainingMs(instant);
}
