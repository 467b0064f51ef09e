import { useEffect } from 'react';
import { useRuntime } from '../../runtime-context';
import { exportDrawingOrAlert } from './export-drawing';

/** Exports, at launch, each drawing whose app was killed between the last stroke and the export. */
export function DrawingRecovery(): null {
  const runtime = useRuntime();
  useEffect(() => {
    for (const calendar of Object.values(runtime.store.getState().calendars)) {
      calendar.doors.forEach((_, offset) => void exportDrawingOrAlert(runtime, calendar.id, offset + 1));
    }
  }, [runtime]);
  return null;
}
