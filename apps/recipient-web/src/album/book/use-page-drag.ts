import type { HTMLAttributes, TargetedPointerEvent } from 'preact';
import { useRef } from 'preact/hooks';

/** A shorter movement is a tap. */
const MIN_DRAG_DISTANCE_PX = 8;
const MIN_TURN_FRACTION = 0.12;

interface PageDragCallbacks {
  /** Receives the dragged fraction of the book's width, from -1 (backward) to 1. */
  onDrag: (fraction: number) => void;
  /** Receives the number of leaves to turn: -1, 0 or 1. */
  onRelease: (leafOffset: number) => void;
}

type BookPointerEvent = TargetedPointerEvent<HTMLDivElement>;

export function usePageDrag({ onDrag, onRelease }: PageDragCallbacks): HTMLAttributes<HTMLDivElement> {
  const dragRef = useRef<{ pointerId: number; startX: number; fraction?: number }>(undefined);

  function startDrag(event: BookPointerEvent): void {
    const isSlider = event.target instanceof HTMLInputElement;
    if (!event.isPrimary || event.button !== 0 || isSlider) return;
    dragRef.current = { pointerId: event.pointerId, startX: event.clientX };
  }

  function continueDrag(event: BookPointerEvent): void {
    const drag = dragRef.current;
    if (drag?.pointerId !== event.pointerId || event.buttons === 0) return;
    const distancePx = drag.startX - event.clientX;
    if (drag.fraction === undefined && Math.abs(distancePx) < MIN_DRAG_DISTANCE_PX) return;
    // Capture starts only now, so that a tap still reaches a button on the page.
    event.currentTarget.setPointerCapture(event.pointerId);
    drag.fraction = Math.max(-1, Math.min(1, distancePx / event.currentTarget.clientWidth));
    onDrag(drag.fraction);
  }

  function endDrag(event: BookPointerEvent): void {
    if (dragRef.current?.pointerId !== event.pointerId) return;
    const { fraction } = dragRef.current;
    dragRef.current = undefined;
    if (fraction === undefined) return;
    const isTurned = event.type === 'pointerup' && Math.abs(fraction) >= MIN_TURN_FRACTION;
    onRelease(isTurned ? Math.sign(fraction) : 0);
  }

  return {
    onPointerDown: startDrag,
    onPointerMove: continueDrag,
    onPointerUp: endDrag,
    onPointerCancel: endDrag,
    // The browser's own drag of an image or link would cancel the pointer.
    onDragStart: (event) => event.preventDefault(),
  };
}
