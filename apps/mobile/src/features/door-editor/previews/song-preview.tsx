import { repeatMarkup, wrapSvg } from '@advent/design/artwork/svg';
import { getDoorColor } from '@advent/design/door-appearance';
import { CARD_PALETTES, MATERIAL_COLORS } from '@advent/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../../components/artwork';
import { DoorPattern } from '../../../components/door-pattern';
import type { PreviewProps } from '../door-props';
import { PREVIEW_EDGE_COLOR, PREVIEW_SHADOW, PreviewStage } from './preview-stage';
import { PreviewText } from './preview-text';

const VINYL = wrapSvg(
  '-76 -76 152 152',
  `<circle r="76" fill="#111"/>
  ${repeatMarkup(12, (index) => `<circle r="${30 + index * 3.8}" fill="none" stroke="#2B2B2B"/>`)}
  <path d="M0 0L44 -62A76 76 0 0 1 70 -29Z" fill="#fff" opacity="0.08"/>
  <path d="M0 0L54 -54A76 76 0 0 1 64 -41Z" fill="#fff" opacity="0.1"/>
  <circle r="26" fill="${CARD_PALETTES.gold.base}"/><circle r="3" fill="#111"/>`,
);

export function SongPreview({ door, draft }: PreviewProps<'song'>): ReactElement {
  const color = getDoorColor(door.settings.cardColor, door.doorIndex, draft.doorStyle);
  return (
    <PreviewStage scene={door.settings.scene} accessibilityLabel="Preview of the song" height={280}>
      <View style={styles.record}>
        <Artwork markup={VINYL} width={152} height={152} style={styles.vinyl} />
        <View style={styles.sleeve}>
          <DoorPattern color={color} />
          <PreviewText
            text={draft.title}
            placeholder="Your song"
            font="display"
            fontSize={23}
            lineCount={3}
            capacity={26}
            color={CARD_PALETTES[color].text}
          />
          <PreviewText
            text={draft.artist}
            font="regular"
            fontSize={12}
            lineCount={2}
            color={CARD_PALETTES[color].text}
          />
        </View>
      </View>
      <View style={styles.story}>
        <PreviewText
          text={draft.text}
          placeholder="and the story behind it"
          font="script"
          fontSize={20}
          lineCount={2}
          capacity={62}
        />
      </View>
    </PreviewStage>
  );
}

const styles = StyleSheet.create({
  record: { width: 260, justifyContent: 'center' },
  vinyl: { position: 'absolute', right: 0 },
  sleeve: {
    width: 162,
    height: 162,
    justifyContent: 'flex-end',
    gap: 4,
    padding: 14,
    borderRadius: 5,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${PREVIEW_EDGE_COLOR}, ${PREVIEW_SHADOW}`,
  },
  story: {
    width: 260,
    height: 66,
    justifyContent: 'center',
    marginTop: 14,
    paddingHorizontal: 16,
    borderRadius: 3,
    backgroundColor: MATERIAL_COLORS.paper,
    boxShadow: PREVIEW_SHADOW,
    transform: [{ rotate: '1deg' }],
  },
});
