import { CARD_PALETTES } from '@advent/design/tokens';
import type { CardColor } from '@advent/domain/options';
import {
  createSamplePoints,
  isRevealThresholdPassed,
  removeScratchedPoints,
  type Point,
  type Segment,
  type Size,
} from '@advent/domain/scratch-coverage';
import type { TargetedPointerEvent, VNode } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { drawFoil, eraseSegment } from './foil-canvas';
import styles from './scratch-foil.module.css';

const MAX_FLAKE_COUNT = 24;

interface ScratchFoilProps {
  color: CardColor;
  isCleared: boolean;
  onClear: () => void;
}

function getLayoutSize(canvas: HTMLCanvasElement): Size {
  return { width: canvas.clientWidth, height: canvas.clientHeight };
}

function redrawCanvas(canvas: HTMLCanvasElement, color: CardColor, segments: Segment[]): void {
  const size = getLayoutSize(canvas);
  canvas.width = size.width * devicePixelRatio;
  canvas.height = size.height * devicePixelRatio;
  const context = canvas.getContext('2d');
  if (!context) return;
  context.scale(devicePixelRatio, devicePixelRatio);
  drawFoil(context, size, CARD_PALETTES[color]);
  segments.forEach((segment) => eraseSegment(context, size, segment));
}

export function ScratchFoil({ color, isCleared, onClear }: ScratchFoilProps): VNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const segments = useRef<Segment[]>([]);
  const previousPoint = useRef<Point>(null);
  const coveredPoints = useRef(createSamplePoints());
  const [flakes, setFlakes] = useState<(Point & { id: number })[]>([]);

  // A phone's address bar resizes the canvas, which clears it.
  useLayoutEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const observer = new ResizeObserver(() => redrawCanvas(canvas, color, segments.current));
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [color]);

  function scratchTo({
    currentTarget: canvas,
    clientX,
    clientY,
  }: TargetedPointerEvent<HTMLCanvasElement>): void {
    const context = canvas.getContext('2d');
    if (!context || isCleared) return;
    const bounds = canvas.getBoundingClientRect();
    const end = { x: (clientX - bounds.x) / bounds.width, y: (clientY - bounds.y) / bounds.height };
    const segment = { start: previousPoint.current ?? end, end };
    const size = getLayoutSize(canvas);

    previousPoint.current = end;
    segments.current.push(segment);
    eraseSegment(context, size, segment);
    setFlakes([...flakes.slice(1 - MAX_FLAKE_COUNT), { ...end, id: segments.current.length }]);
    coveredPoints.current = removeScratchedPoints(coveredPoints.current, segment, size);
    if (isRevealThresholdPassed(coveredPoints.current)) onClear();
  }

  function startStroke(event: TargetedPointerEvent<HTMLCanvasElement>): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    previousPoint.current = null;
    scratchTo(event);
  }

  function continueStroke(event: TargetedPointerEvent<HTMLCanvasElement>): void {
    if (event.isPrimary && event.currentTarget.hasPointerCapture(event.pointerId)) scratchTo(event);
  }

  return (
    <div class={styles.foil} data-card-color={color} data-cleared={isCleared}>
      <canvas
        ref={canvasRef}
        role="img"
        aria-label="Scratch card foil"
        onPointerDown={startStroke}
        onPointerMove={continueStroke}
        // Chromium treats a fast stroke as a fling despite `touch-action`, and then ignores the next tap.
        onTouchMove={(event) => event.preventDefault()}
      />
      <span class={styles.hint} data-started={flakes.length > 0} aria-hidden="true">
        scratch me
      </span>
      {flakes.map(({ id, x, y }) => (
        <span
          key={id}
          class={styles.flake}
          style={{ left: `${x * 100}%`, top: `${y * 100}%`, '--drift': `${((id * 37) % 70) - 35}px` }}
        />
      ))}
    </div>
  );
}
