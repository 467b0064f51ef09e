import { useEffect, useState } from 'preact/hooks';

// Safari has no requestIdleCallback.
const IDLE_DELAY_MS = 500;

/** True shortly after the first screen's fonts have loaded, when nothing else competes for the network. */
export function useIsIdle(): boolean {
  const [isIdle, setIsIdle] = useState(false);
  useEffect(() => {
    void document.fonts.ready.then(() => setTimeout(setIsIdle, IDLE_DELAY_MS, true));
  }, []);
  return isIdle;
}
