import { drawSamplePhoto } from '@advent/design/artwork/sample-photo';
import { STICKERS } from '@advent/design/stickers/catalog';
import { MATERIAL_COLORS } from '@advent/design/tokens';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Artwork } from '../../components/artwork';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { SCREEN_PADDING } from '../../theme/metrics';
import type { PhotoOrigin } from './tools/photo-tool';
import { StickerPicture } from './tools/sticker-picture';

const SAMPLE_PHOTO_SIZE = { width: 104, height: 86 };
const SAMPLE_STICKER_STYLES = {
  'Smiling star': { top: 2, left: -34, transform: [{ rotate: '-14deg' }] },
  Heart: { top: 104, right: -36, transform: [{ rotate: '16deg' }] },
  Robin: { top: 206, left: -38, transform: [{ rotate: '-4deg' }] },
};

function SampleStrip(): ReactElement {
  return (
    <View aria-hidden style={styles.strip}>
      {[0, 1, 2].map((variant) => (
        <Artwork
          key={variant}
          markup={drawSamplePhoto(variant, SAMPLE_PHOTO_SIZE.width, SAMPLE_PHOTO_SIZE.height)}
          {...SAMPLE_PHOTO_SIZE}
        />
      ))}
      {Object.entries(SAMPLE_STICKER_STYLES).map(([label, style]) => {
        const sticker = STICKERS.find((candidate) => candidate.label === label);
        return (
          <View key={label} style={[styles.sticker, style]}>
            {sticker && <StickerPicture sticker={sticker} size={64} />}
          </View>
        );
      })}
    </View>
  );
}

export function EmptyBooth({ onAddPhotos }: { onAddPhotos: (origin: PhotoOrigin) => void }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_PADDING }]}>
      <View style={styles.introduction}>
        <SampleStrip />
        <Text role="heading" variant="title" isCentered>
          Step into the booth
        </Text>
        <Text color="textMuted" isCentered>
          Turn up to four photos into a strip or a framed shot, then cover it in stickers.
        </Text>
      </View>
      <Button icon={ImagePlus} label="Choose photos" onPress={() => onAddPhotos('library')} />
      <Button icon={Camera} variant="secondary" label="Take a photo" onPress={() => onAddPhotos('camera')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, padding: SCREEN_PADDING },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingBottom: 12 },
  strip: {
    gap: 6,
    padding: 8,
    paddingBottom: 28,
    marginBottom: 24,
    backgroundColor: MATERIAL_COLORS.paper,
    boxShadow: '0 8px 24px #00000040',
    transform: [{ rotate: '-3deg' }],
  },
  sticker: { position: 'absolute' },
});
