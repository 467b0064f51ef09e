import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { prefersReducedMotion } from '../../components/motion';

const TURN_DURATION_MS = 560;

/** Follows `targetPosition` at once while `isDragging`, and otherwise eases to it. */
export function useAnimatedPosition(targetPosition: number, isDragging: boolean): number {
  const [position, setPosition] = useState(targetPosition);
  const latestPosition = useRef(targetPosition);

  useLayoutEffect(() => {
    const startPosition = latestPosition.current;
    const startTimeMs = performance.now();
    const distance = targetPosition - startPosition;
    const isImmediate = isDragging || distance === 0 || prefersReducedMotion();
    const durationMs = TURN_DURATION_MS * Math.sqrt(Math.min(1, Math.abs(distance)));
    let frameId = 0;

    function advancePosition(): void {
      const elapsedFraction = isImmediate ? 1 : Math.min(1, (performance.now() - startTimeMs) / durationMs);
      const remainingFraction = (1 + Math.cos(Math.PI * elapsedFraction)) / 2;
      latestPosition.current = targetPosition - distance * remainingFraction;
      setPosition(latestPosition.current);
      if (elapsedFraction < 1) frameId = requestAnimationFrame(advancePosition);
    }

    advancePosition();
    return () => cancelAnimationFrame(frameId);
  }, [targetPosition, isDragging]);

  return position;
}
