import { CARD_PALETTES, MATERIAL_COLORS } from '@advent/design/tokens';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { MediaImage } from '../../../components/media-image';
import type { PreviewProps } from '../door-props';
import { PreviewStage } from './preview-stage';
import { PreviewEyebrow, PreviewText } from './preview-text';

const TAG_WIDTH = 224;
const TAG_HEIGHT = 270;
const TAG_OUTLINE = 'M54 34H170L224 72V260a10 10 0 0 1 -10 10H10a10 10 0 0 1 -10 -10V72Z';
const TWINE = 'M112 57C100 32 136 28 125 4M112 57C121 38 94 22 101 2';

export function CluePreview({ door, draft }: PreviewProps<'clue'>): ReactElement {
  const [mediaId] = draft.mediaIds;
  return (
    <PreviewStage scene={door.settings.scene} accessibilityLabel="Preview of the clue" height={300}>
      <View style={styles.tag}>
        <Svg width={TAG_WIDTH} height={TAG_HEIGHT} style={StyleSheet.absoluteFill}>
          <Path d={TAG_OUTLINE} fill={MATERIAL_COLORS.kraft} />
          <Circle
            cx={112}
            cy={57}
            r={8}
            fill={CARD_PALETTES.midnight.shade}
            stroke={CARD_PALETTES.cream.base}
            strokeWidth={6}
          />
          <Path
            d={TWINE}
            fill="none"
            stroke={CARD_PALETTES.cream.base}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Path
            d={TWINE}
            fill="none"
            stroke={CARD_PALETTES.cranberry.base}
            strokeWidth={3}
            strokeDasharray="4 4"
          />
        </Svg>
        <View style={styles.content}>
          {mediaId ? (
            <View style={styles.print}>
              <MediaImage
                calendarId={door.calendarId}
                mediaId={mediaId}
                size="thumbnail"
                style={styles.photo}
              />
            </View>
          ) : (
            <Compass size={32} strokeWidth={1.3} color={MATERIAL_COLORS.ink} />
          )}
          <PreviewEyebrow text="Something is hidden" color={MATERIAL_COLORS.ink} />
          <PreviewText
            text={draft.text}
            placeholder="Where should they look?"
            font="script"
            fontSize={24}
            lineCount={mediaId ? 3 : 4}
            capacity={mediaId ? 54 : 76}
            style={styles.clue}
          />
        </View>
      </View>
    </PreviewStage>
  );
}

const styles = StyleSheet.create({
  tag: { width: TAG_WIDTH, height: TAG_HEIGHT, marginBottom: 10, transform: [{ rotate: '3deg' }] },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 7, padding: 14, paddingTop: 72 },
  print: { padding: 3, backgroundColor: MATERIAL_COLORS.paper, transform: [{ rotate: '-4deg' }] },
  photo: { width: 84, height: 62 },
  clue: { alignSelf: 'stretch', textAlign: 'center' },
});
