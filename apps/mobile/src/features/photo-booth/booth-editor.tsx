import { useTypeface } from '@shopify/react-native-skia';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Button } from '../../components/button';
import { Header } from '../../components/header';
import { IconButton } from '../../components/icon-button';
import { navigateBack } from '../../components/navigate-back';
import { Screen } from '../../components/screen';
import { Skeleton } from '../../components/skeleton';
import { Text } from '../../components/text';
import { useDisabledBackSwipe } from '../../components/use-disabled-back-swipe';
import { useRuntime } from '../../runtime-context';
import { MAX_PHOTO_COUNT } from '../../store/composition';
import { FONT_ASSETS, FONTS } from '../../theme/fonts';
import { type BoothDoor, storeExport, storePendingComposition } from './door-composition';
import { EmptyBooth } from './empty-booth';
import { type BoothProblem, ProblemBanner } from './problem-banner';
import { exportComposition } from './scene/export-composition';
import { BoothStage } from './stage/booth-stage';
import type { PhotoOrigin } from './tools/photo-tool';
import { ToolPanel } from './tools/tool-panel';
import { useBoothPhotos } from './use-booth-photos';
import { useDiscardConfirmation } from './use-discard-confirmation';
import { useDoorComposition } from './use-door-composition';

export function BoothEditor({ door }: { door: BoothDoor }): ReactElement {
  const runtime = useRuntime();
  const history = useDoorComposition(door);
  const { composition, isPending, canUndo, editComposition, undoEdit } = history;
  const [problem, setProblem] = useState<BoothProblem | null>(null);
  const [exportStatus, setExportStatus] = useState<'idle' | 'exporting' | 'stored'>('idle');
  const [lastSelectedId, setSelectedId] = useState<string | null>(null);
  const { photoSources, isLoading, pickPhotos } = useBoothPhotos(door.calendarId, history, setProblem);
  const captionTypeface = useTypeface(FONT_ASSETS[FONTS.script]);

  const assets = { photoSources, captionTypeface };
  const photoCount = composition.photos.length;
  const isOpening = isLoading && (photoCount === 0 || Object.keys(photoSources).length === 0);
  const isBusy = isLoading || exportStatus !== 'idle';
  // Undo and removal can delete the selected item.
  const selectedId =
    [...composition.photos, ...composition.stickers].find(({ id }) => id === lastSelectedId)?.id ?? null;
  const editorProps = { composition, assets, selectedId, onSelect: setSelectedId, onEdit: editComposition };

  useDisabledBackSwipe();
  useDiscardConfirmation(isPending && exportStatus !== 'stored', () =>
    storePendingComposition(runtime, door, undefined),
  );
  // Runs after the render that lifts the confirmation, which would otherwise intercept this navigation.
  useEffect(() => {
    if (exportStatus === 'stored') navigateBack();
  }, [exportStatus]);

  async function exportToDoor(): Promise<void> {
    setProblem(null);
    setSelectedId(null);
    setExportStatus('exporting');
    try {
      await storeExport(runtime, door, await exportComposition(composition, assets), composition);
      setExportStatus('stored');
    } catch {
      setProblem('export-failed');
      setExportStatus('idle');
    }
  }

  function getExportLabel(): string {
    if (isLoading) return 'Adding photos…';
    if (exportStatus !== 'idle') return 'Developing…';
    if (problem === 'export-failed') return 'Try again';
    return composition.layout === 'strip' ? 'Use this strip' : 'Use this photo';
  }

  function addPhotos(origin: PhotoOrigin): void {
    void pickPhotos(origin);
  }

  const header = (
    <Header
      title="Photo Booth"
      subtitle={
        photoCount === 0 ? `Up to ${MAX_PHOTO_COUNT} photos` : `${photoCount} of ${MAX_PHOTO_COUNT} photos`
      }
      action={
        <IconButton
          icon={Undo2}
          accessibilityLabel="Undo"
          isDisabled={!canUndo || isBusy}
          onPress={undoEdit}
        />
      }
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen header={header} isScrollable={false} contentStyle={styles.content}>
        {problem && <ProblemBanner problem={problem} />}
        {photoCount === 0 && !isLoading && <EmptyBooth onAddPhotos={addPhotos} />}
        {isOpening && (
          <View accessible role="progressbar" aria-label="Opening photos" style={styles.loading}>
            <Skeleton width={200} height={260} borderRadius={4} />
            <Text color="textMuted">Warming up the booth…</Text>
          </View>
        )}
        {photoCount > 0 && !isOpening && (
          <View style={[styles.fill, isBusy && styles.inert]}>
            <BoothStage {...editorProps} />
            <ToolPanel
              {...editorProps}
              onAddPhotos={addPhotos}
              exportButton={
                <Button label={getExportLabel()} isBusy={isBusy} onPress={() => void exportToDoor()} />
              }
            />
          </View>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0, gap: 0 },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
  inert: { pointerEvents: 'none' },
});
