import { CARD_PALETTES, MATERIAL_COLORS } from '@advent/design/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaImage } from '../../../components/media-image';
import type { PreviewProps } from '../door-props';
import { Foil, FOIL_SIZE } from '../scratch/foil';
import { PREVIEW_SHADOW, PreviewStage } from './preview-stage';
import { PreviewText } from './preview-text';

// Clears the middle of the card, so that both the cover color and the content are visible.
const SAMPLE_SCRATCH_PATH =
  'M24 72L84 44L22 102L132 42L22 132L176 42L24 162L208 54L52 176L212 86L102 176L212 118L150 174L208 148';

interface ScratchPreviewProps extends PreviewProps<'scratch'> {
  /** Replaces the default, partly scratched foil. */
  foil?: ReactNode;
}

export function ScratchPreview({ door, draft, foil }: ScratchPreviewProps): ReactElement {
  const [mediaId] = draft.mediaIds;
  const hasText = draft.text.trim() !== '';

  return (
    <PreviewStage scene={door.settings.scene} accessibilityLabel="Preview of the scratch card" height={276}>
      <View style={styles.card}>
        <View style={styles.content}>
          {mediaId && (
            <MediaImage
              calendarId={door.calendarId}
              mediaId={mediaId}
              size="medium"
              contentFit="contain"
              style={styles.photo}
            />
          )}
          {(hasText || !mediaId) && (
            <PreviewText
              text={draft.text}
              placeholder="Your secret goes here"
              font="display"
              fontSize={mediaId ? 17 : 27}
              lineCount={mediaId ? 2 : 4}
              capacity={36}
              color={CARD_PALETTES.cranberry.base}
              style={styles.centered}
            />
          )}
          <View style={StyleSheet.absoluteFill}>
            {foil ?? <Foil color={draft.coverColor} scratchPath={SAMPLE_SCRATCH_PATH} />}
          </View>
        </View>
      </View>
    </PreviewStage>
  );
}

const styles = StyleSheet.create({
  card: { padding: 9, borderRadius: 18, backgroundColor: MATERIAL_COLORS.paper, boxShadow: PREVIEW_SHADOW },
  content: {
    ...FOIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 22,
    paddingVertical: 26,
    borderRadius: 10,
    overflow: 'hidden',
  },
  photo: { flex: 1, alignSelf: 'stretch' },
  centered: { textAlign: 'center' },
});
