import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { MediaImage } from '../../components/media-image';
import { Text } from '../../components/text';
import { useServices } from '../../services/use-services';
import { Paper } from './paper';

interface FinishedDrawingProps {
  calendarId: string;
  mediaId: string;
  onDiscard: () => void;
}

/** A drawing from another phone. The server has only its image, so its strokes cannot be edited. */
export function FinishedDrawing({ calendarId, mediaId, onDiscard }: FinishedDrawingProps): ReactElement {
  const { dialogs } = useServices();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Replace this note?',
      message: "You'll start again on a blank page.",
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <>
      <Paper>
        <MediaImage
          calendarId={calendarId}
          mediaId={mediaId}
          size="medium"
          contentFit="contain"
          accessibilityLabel="Your handwritten note"
          style={styles.image}
        />
      </Paper>
      <Text variant="caption" color="textMuted" isCentered>
        This note was written on another phone, so it can be replaced but not added to.
      </Text>
      <Button
        variant="secondary"
        icon={Eraser}
        label="Write a new note"
        onPress={() => void confirmDiscard()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
});
