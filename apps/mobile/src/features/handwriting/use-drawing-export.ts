import { type RefObject, useCallback, useEffect, useState } from 'react';
import { useRuntime } from '../../runtime-context';
import type { Stroke } from '../../store/door-draft';
import { exportDrawing, exportDrawingOrAlert } from './export-drawing';

/** Encoding blocks the JS thread, which also traces the ink, so it waits for a pause in the writing. */
const EXPORT_DELAY_MS = 1500;

interface DrawingExport {
  hasFailed: boolean;
  startExport: () => void;
}

/** Exports after each change of `strokes`, and when the form closes. */
export function useDrawingExport(
  calendarId: string,
  doorIndex: number,
  strokes: Stroke[],
  activeStrokeRef: RefObject<Stroke | null>,
): DrawingExport {
  const runtime = useRuntime();
  const [hasFailed, setHasFailed] = useState(false);

  const startExport = useCallback(() => {
    exportDrawing(runtime, calendarId, doorIndex).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }, [runtime, calendarId, doorIndex]);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (!activeStrokeRef.current) startExport();
    }, EXPORT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [strokes, activeStrokeRef, startExport]);

  useEffect(
    () => () => void exportDrawingOrAlert(runtime, calendarId, doorIndex),
    [runtime, calendarId, doorIndex],
  );

  return { hasFailed, startExport };
}
