import { repeatMarkup } from '@advent/design/artwork/svg';
import { CARD_PALETTES } from '@advent/design/tokens';
import type { CardColor } from '@advent/domain/options';
import { BRUSH_RADIUS_PIXELS } from '@advent/domain/scratch-coverage';
import { Canvas, Group, LinearGradient, Path, Rect, vec } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export const FOIL_SIZE = { width: 232, height: 216 };

export const SHEEN_COLORS: [string, string, ...string[]] = [
  '#00000024',
  '#FFFFFF66',
  '#FFFFFF00',
  '#FFFFFF4D',
  '#00000024',
];
export const SHEEN_POSITIONS: [number, number, ...number[]] = [0, 0.3, 0.55, 0.8, 1];
const SPARKLE_COLUMN_COUNT = 7;

const SPARKLES_PATH = repeatMarkup(42, (index) => {
  const row = Math.floor(index / SPARKLE_COLUMN_COUNT);
  const x = 8 + (index % SPARKLE_COLUMN_COUNT) * 36 + (row % 2) * 18;
  return `M${x} ${12 + row * 36}q0 5 5 5q-5 0 -5 5q0 -5 -5 -5q5 0 5 -5Z`;
});

interface FoilProps {
  color: CardColor;
  /** SVG path data of the strokes that have removed foil. */
  scratchPath: string | SharedValue<string>;
}

export const Foil = memo(function Foil({ color, scratchPath }: FoilProps): ReactElement {
  return (
    <Canvas style={FOIL_SIZE}>
      <Group layer>
        <Rect {...FOIL_SIZE} color={CARD_PALETTES[color].base} />
        <Rect {...FOIL_SIZE}>
          <LinearGradient
            start={vec(0, 0)}
            end={vec(FOIL_SIZE.width, FOIL_SIZE.height)}
            colors={SHEEN_COLORS}
            positions={SHEEN_POSITIONS}
          />
        </Rect>
        <Path path={SPARKLES_PATH} color="#FFF8E1" opacity={0.6} />
        <Path
          path={scratchPath}
          style="stroke"
          strokeWidth={2 * BRUSH_RADIUS_PIXELS}
          strokeCap="round"
          strokeJoin="round"
          blendMode="clear"
        />
      </Group>
    </Canvas>
  );
});
