import { repeatMarkup, wrapSvg } from '@advent/design/artwork/svg';
import { CARD_PALETTES, MATERIAL_COLORS } from '@advent/design/tokens';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../../components/artwork';
import { MediaImage } from '../../../components/media-image';
import { useMedia } from '../../../store/hooks';
import type { PreviewProps } from '../door-props';
import { PREVIEW_SHADOW, PreviewStage } from './preview-stage';
import { PreviewText } from './preview-text';

const MAX_PHOTO_WIDTH = 256;
const MAX_PHOTO_HEIGHT = 196;
const MIN_PRINT_WIDTH = 190;
const PRINT_BORDER = 10;

const TAPE = wrapSvg(
  '0 0 80 22',
  `<rect width="80" height="22" fill="${CARD_PALETTES.cream.base}"/>` +
    repeatMarkup(
      7,
      (index) =>
        `<path d="M${index * 16 - 20} 24l26 -26" stroke="${CARD_PALETTES.cranberry.base}" stroke-width="6"/>`,
    ),
);

export function PhotoPreview({ door, draft }: PreviewProps<'photo'>): ReactElement {
  const photo = useMedia(door.calendarId, draft.mediaIds[0]);
  const aspectRatio = photo?.width && photo.height ? photo.width / photo.height : 1;
  const width = Math.min(MAX_PHOTO_WIDTH, MAX_PHOTO_HEIGHT * aspectRatio);
  const photoSize = { width, height: width / aspectRatio };

  return (
    <PreviewStage scene={door.settings.scene} accessibilityLabel="Preview of the photo" height={320}>
      <View style={[styles.print, { width: Math.max(MIN_PRINT_WIDTH, width + 2 * PRINT_BORDER) }]}>
        {photo ? (
          <MediaImage calendarId={door.calendarId} mediaId={photo.id} size="medium" style={photoSize} />
        ) : (
          <View style={[styles.emptyPhoto, photoSize]}>
            <ImagePlus size={40} strokeWidth={1.4} color={CARD_PALETTES.cranberry.base} />
          </View>
        )}
        <View style={styles.caption}>
          <PreviewText
            text={draft.text}
            placeholder={photo ? '' : 'a moment worth keeping'}
            font="script"
            fontSize={21}
            lineCount={2}
            capacity={42}
          />
        </View>
        <Artwork markup={TAPE} width={80} height={22} style={styles.tape} />
      </View>
    </PreviewStage>
  );
}

const styles = StyleSheet.create({
  print: {
    alignItems: 'center',
    marginTop: 6,
    padding: PRINT_BORDER,
    borderRadius: 4,
    backgroundColor: MATERIAL_COLORS.paper,
    boxShadow: PREVIEW_SHADOW,
    transform: [{ rotate: '-2deg' }],
  },
  emptyPhoto: { alignItems: 'center', justifyContent: 'center', backgroundColor: CARD_PALETTES.cream.base },
  caption: {
    alignSelf: 'stretch',
    minHeight: 36,
    marginTop: 8,
    paddingHorizontal: 4,
    justifyContent: 'center',
  },
  tape: {
    position: 'absolute',
    top: -11,
    opacity: 0.92,
    overflow: 'hidden',
    transform: [{ rotate: '3deg' }],
  },
});
