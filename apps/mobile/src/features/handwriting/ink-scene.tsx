import { Path, Skia } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import type { Stroke } from '../../store/door-draft';
import { traceStroke } from './ink';

function StrokeNode({ stroke }: { stroke: Stroke }): ReactElement | null {
  // Skia parses a string path again on every commit, which a page of strokes would make slow.
  const path = useMemo(() => Skia.Path.MakeFromSVGString(traceStroke(stroke)), [stroke]);
  return path && <Path path={path} color={stroke.color} />;
}

/** The finished strokes in paper units. The screen and the export both draw this component. */
export function InkScene({ strokes }: { strokes: Stroke[] }): ReactElement {
  return (
    <>
      {strokes.map((stroke, index) => (
        <StrokeNode key={index} stroke={stroke} />
      ))}
    </>
  );
}
