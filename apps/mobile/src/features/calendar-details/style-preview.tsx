import { drawDoorShapeParts } from '@advent/design/artwork/door-shapes';
import { repeatMarkup, wrapSvg } from '@advent/design/artwork/svg';
import { TREE_GROUND_COLORS, drawTree } from '@advent/design/artwork/tree';
import { getDoorColor } from '@advent/design/door-appearance';
import { CARD_PALETTES, MATERIAL_COLORS } from '@advent/design/tokens';
import type { CalendarSettings } from '@advent/domain/schemas/calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/artwork';
import { NightSky } from '../../components/night-sky';
import { Text } from '../../components/text';

export type CalendarLook = Pick<CalendarSettings, 'style' | 'cardColor' | 'scene'>;

const DOOR_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];
const TREE_ROW_COUNT = 5;
const SPROCKET_HOLES = wrapSvg(
  '0 0 100 6',
  repeatMarkup(
    14,
    (index) =>
      `<rect x="${2 + index * 7}" y="1.5" width="4" height="3" rx="0.8" fill="#F7ECD6" opacity="0.8"/>`,
  ),
);

function drawOrnaments(cardColor: CalendarLook['cardColor']): string {
  const rows = repeatMarkup(TREE_ROW_COUNT, (rowIndex) =>
    repeatMarkup(rowIndex + 1, (columnIndex) => {
      const palette = CARD_PALETTES[getDoorColor(cardColor, rowIndex * 3 + columnIndex + 5)];
      const { body, top } = drawDoorShapeParts(
        (rowIndex + columnIndex) % 3 === 2 ? 'pouch' : 'bauble',
        palette,
      );
      return `<g transform="translate(${195 + (columnIndex - rowIndex / 2) * 66} ${170 + rowIndex * 76})">${body}${top}</g>`;
    }),
  );
  return wrapSvg('0 0 390 620', rows);
}

function TreePreview({ cardColor, scene }: CalendarLook): ReactElement {
  return (
    <>
      <Artwork markup={drawTree(scene)} preserveAspectRatio="xMidYMin slice" style={styles.tree} />
      <View style={[styles.ground, { backgroundColor: TREE_GROUND_COLORS[scene][0] }]} />
      <Artwork markup={drawOrnaments(cardColor)} preserveAspectRatio="xMidYMin slice" style={styles.tree} />
    </>
  );
}

function DoorNumber({ doorIndex, color }: { doorIndex: number; color: string }): ReactElement {
  return (
    <Text variant="heading" allowFontScaling={false} style={[styles.number, { color }]}>
      {doorIndex}
    </Text>
  );
}

function GridPreview({ cardColor }: CalendarLook): ReactElement {
  return (
    <View style={styles.grid}>
      {DOOR_ROWS.map((doorIndexes, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {doorIndexes.map((doorIndex) => {
            const { base, text } = CARD_PALETTES[getDoorColor(cardColor, doorIndex)];
            return (
              <View
                key={doorIndex}
                style={[styles.door, doorIndex % 2 === 0 && styles.archedDoor, { backgroundColor: base }]}
              >
                <DoorNumber doorIndex={doorIndex} color={text} />
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

function FilmPreview(): ReactElement {
  return (
    <View style={styles.film}>
      {DOOR_ROWS.map((doorIndexes, rowIndex) => (
        <View key={rowIndex} style={styles.filmStrip}>
          <Artwork markup={SPROCKET_HOLES} height={6} />
          <View style={styles.row}>
            {doorIndexes.map((doorIndex) => (
              <View key={doorIndex} style={[styles.door, styles.filmFrame]}>
                <DoorNumber doorIndex={doorIndex} color={MATERIAL_COLORS.lamplight} />
              </View>
            ))}
          </View>
          <Artwork markup={SPROCKET_HOLES} height={6} />
        </View>
      ))}
    </View>
  );
}

const PREVIEWS = { grid: GridPreview, tree: TreePreview, film: FilmPreview };

/** A miniature of the recipient's page. */
export function StylePreview(look: CalendarLook): ReactElement {
  const Preview = PREVIEWS[look.style];
  return (
    <NightSky scene={look.scene} hasStars={false} style={styles.sky}>
      <Preview {...look} />
    </NightSky>
  );
}

const styles = StyleSheet.create({
  sky: { width: '100%', aspectRatio: 0.86 },
  tree: { position: 'absolute', top: 4, bottom: 0, left: '13%', right: '13%' },
  // Wider than the tree, whose own ground would end short of the edges.
  ground: { position: 'absolute', top: '88%', bottom: 0, left: 0, right: 0 },
  grid: { flex: 1, padding: 8, gap: 4 },
  row: { flex: 1, flexDirection: 'row', gap: 4 },
  door: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
  archedDoor: { borderTopLeftRadius: 14, borderTopRightRadius: 14 },
  number: { fontSize: 14, lineHeight: 17 },
  film: { flex: 1, paddingVertical: 4, gap: 3 },
  filmStrip: { flex: 1, paddingHorizontal: 3, backgroundColor: '#120C09' },
  filmFrame: { borderRadius: 2, backgroundColor: '#4A2412' },
});
