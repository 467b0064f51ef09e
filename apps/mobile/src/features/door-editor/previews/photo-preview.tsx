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
const MAX_PHOTO_HEIGHT = 200;
/** Narrower images, such as Photo Booth strips, take the full height and have their note beside them. */
const MIN_CAPTIONED_ASPECT_RATIO = 0.6;
const STRIP_HEIGHT = 270;

const TAPE_STRIPES = repeatMarkup(7, (index) => `M${index * 16 - 20} 24l26 -26`);
const TAPE = wrapSvg(
  '0 0 80 22',
  `<rect width="80" height="22" fill="${CARD_PALETTES.cream.base}"/>
  <path d="${TAPE_STRIPES}" stroke="${CARD_PALETTES.cranberry.base}" stroke-width="6"/>`,
);

export function PhotoPreview({ door, draft }: PreviewProps<'photo'>): ReactElement {
  const photo = useMedia(door.calendarId, draft.mediaIds[0]);
  const aspectRatio = photo?.width && photo.height ? photo.width / photo.height : 1;
  const isStrip = aspectRatio < MIN_CAPTIONED_ASPECT_RATIO;
  const width = Math.min(MAX_PHOTO_WIDTH, (isStrip ? STRIP_HEIGHT : MAX_PHOTO_HEIGHT) * aspectRatio);
  const photoSize = { width, height: width / aspectRatio };

  return (
    <PreviewStage scene={door.settings.scene} accessibilityLabel="Preview of the photo" height={324}>
      <View style={styles.row}>
        <View style={[styles.paper, styles.print, isStrip && styles.strip]}>
          {photo ? (
            <MediaImage calendarId={door.calendarId} mediaId={photo.id} size="medium" style={photoSize} />
          ) : (
            <View style={[styles.emptyPhoto, photoSize]}>
              <ImagePlus size={40} strokeWidth={1.4} color={CARD_PALETTES.cranberry.base} />
            </View>
          )}
          {!isStrip && (
            <View style={[styles.caption, { width }]}>
              <PreviewText
                text={draft.text}
                placeholder={photo ? '' : 'a moment worth keeping'}
                font="script"
                fontSize={21}
                lineCount={2}
                capacity={width / 4.5}
              />
            </View>
          )}
          <Artwork markup={TAPE} width={80} height={22} style={styles.tape} />
        </View>
        {isStrip && draft.text.trim() !== '' && (
          <View style={[styles.paper, styles.note]}>
            <PreviewText text={draft.text} font="script" fontSize={20} lineCount={7} capacity={84} />
          </View>
        )}
      </View>
    </PreviewStage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 6 },
  paper: { padding: 10, borderRadius: 4, backgroundColor: MATERIAL_COLORS.paper, boxShadow: PREVIEW_SHADOW },
  print: { alignItems: 'center', transform: [{ rotate: '-2deg' }] },
  strip: { padding: 4 },
  note: { width: 136, transform: [{ rotate: '3deg' }] },
  emptyPhoto: { alignItems: 'center', justifyContent: 'center', backgroundColor: CARD_PALETTES.cream.base },
  caption: { minHeight: 36, marginTop: 8, justifyContent: 'center' },
  tape: {
    position: 'absolute',
    top: -11,
    opacity: 0.92,
    overflow: 'hidden',
    transform: [{ rotate: '3deg' }],
  },
});
