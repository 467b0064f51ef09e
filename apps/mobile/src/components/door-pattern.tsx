import { PATTERN_TILE_SIZE, drawPatternTile } from '@advent/design/artwork/patterns';
import { getDoorPattern } from '@advent/design/door-appearance';
import { CARD_PALETTES } from '@advent/design/tokens';
import type { CardColor, Scene } from '@advent/domain/options';
import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Artwork } from './artwork';

const SVG_TAG_PATTERN = /<\/?svg[^>]*>/g;

interface DoorPatternProps {
  color: CardColor;
  patternIndex?: number;
  scene?: Scene;
}

/** Fills its parent with patterned card. */
export function DoorPattern({ color, patternIndex = 0, scene = 'winter' }: DoorPatternProps): ReactElement {
  const patternId = useId();
  const { base, accent } = CARD_PALETTES[color];
  // react-native-svg renders a nested <svg> as a separate native view, which a pattern cannot tile.
  const tile = drawPatternTile(getDoorPattern(scene, patternIndex), accent).replace(SVG_TAG_PATTERN, '');
  const tileSize = `width="${PATTERN_TILE_SIZE}" height="${PATTERN_TILE_SIZE}"`;
  const pattern = `<pattern id="${patternId}" ${tileSize} patternUnits="userSpaceOnUse">${tile}</pattern>`;
  const markup = `<svg><defs>${pattern}</defs><rect width="100%" height="100%" fill="url(#${patternId})"/></svg>`;
  return <Artwork markup={markup} style={[StyleSheet.absoluteFill, { backgroundColor: base }]} />;
}
