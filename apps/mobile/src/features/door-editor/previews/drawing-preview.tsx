import { MATERIAL_COLORS } from '@advent/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaImage } from '../../../components/media-image';
import { PAPER_SIZE } from '../../handwriting/ink';
import type { PreviewProps } from '../door-props';
import { PREVIEW_SHADOW, PreviewStage } from './preview-stage';

export function DrawingPreview({ door, draft }: PreviewProps<'handwriting'>): ReactElement {
  const [mediaId] = draft.mediaIds;
  return (
    <PreviewStage
      scene={door.settings.scene}
      accessibilityLabel="Preview of the handwritten note"
      height={330}
    >
      <View style={styles.paper}>
        {mediaId && (
          <MediaImage
            calendarId={door.calendarId}
            mediaId={mediaId}
            size="medium"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </PreviewStage>
  );
}

const styles = StyleSheet.create({
  paper: {
    aspectRatio: PAPER_SIZE.width / PAPER_SIZE.height,
    height: 290,
    backgroundColor: MATERIAL_COLORS.paper,
    boxShadow: PREVIEW_SHADOW,
    transform: [{ rotate: '-1.5deg' }],
  },
});
