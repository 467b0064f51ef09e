import { TEXT_LIMITS } from '@advent/domain/limits';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/banner';
import { TextField } from '../../components/text-field';
import { useDisabledBackSwipe } from '../../components/use-disabled-back-swipe';
import { useRuntime } from '../../runtime-context';
import type { DoorDraftOf, Stroke } from '../../store/door-draft';
import { useDoor } from '../../store/hooks';
import { FinishedDrawing } from './finished-drawing';
import { DEFAULT_PEN } from './ink';
import { InkCanvas } from './ink-canvas';
import { InkToolbar } from './ink-toolbar';
import { useDrawingExport } from './use-drawing-export';

type HandwritingDraft = DoorDraftOf<'handwriting'>;

const BLANK_DRAFT: HandwritingDraft = { type: 'handwriting', text: '', mediaIds: [], strokes: [] };

interface HandwritingFormProps {
  calendarId: string;
  doorIndex: number;
}

export function HandwritingForm({ calendarId, doorIndex }: HandwritingFormProps): ReactElement {
  const { store, actions } = useRuntime();
  const storedDraft = useDoor(calendarId, doorIndex)?.draft;
  const { strokes, mediaIds, text } = storedDraft?.type === 'handwriting' ? storedDraft : BLANK_DRAFT;
  const [pen, setPen] = useState(DEFAULT_PEN);
  const [clearedPages, setClearedPages] = useState<Stroke[][]>([]);
  const activeStrokeRef = useRef<Stroke | null>(null);
  const { hasFailed, startExport } = useDrawingExport(calendarId, doorIndex, strokes, activeStrokeRef);
  useDisabledBackSwipe();

  // Reads the store, because two quick strokes can end before React renders the first.
  const updateDraft = useCallback(
    (getFields: (draft: HandwritingDraft) => Partial<HandwritingDraft>) => {
      const latest = store.getState().calendars[calendarId]?.doors[doorIndex - 1]?.draft;
      const draft =
        latest?.type === 'handwriting' ? latest : { ...BLANK_DRAFT, doorStyle: latest?.doorStyle };
      actions.editDoor(calendarId, doorIndex, { ...draft, ...getFields(draft) });
    },
    [store, actions, calendarId, doorIndex],
  );

  const addStroke = useCallback(
    (stroke: Stroke) => updateDraft((draft) => ({ strokes: [...draft.strokes, stroke], mediaIds: [] })),
    [updateDraft],
  );

  function setStrokes(newStrokes: Stroke[]): void {
    updateDraft(() => ({ strokes: newStrokes, mediaIds: [] }));
  }

  function undoEdit(): void {
    if (strokes.length > 0) {
      setStrokes(strokes.slice(0, -1));
      return;
    }
    setStrokes(clearedPages.at(-1) ?? []);
    setClearedPages(clearedPages.slice(0, -1));
  }

  function clearPage(): void {
    setClearedPages([...clearedPages, strokes]);
    setStrokes([]);
  }

  return (
    <View style={styles.form}>
      {strokes.length === 0 && mediaIds[0] ? (
        <FinishedDrawing calendarId={calendarId} mediaId={mediaIds[0]} onDiscard={() => setStrokes([])} />
      ) : (
        <>
          <InkCanvas strokes={strokes} pen={pen} activeStrokeRef={activeStrokeRef} onStrokeEnd={addStroke} />
          <InkToolbar
            pen={pen}
            canUndo={strokes.length > 0 || clearedPages.length > 0}
            canClear={strokes.length > 0}
            onPenChange={setPen}
            onUndo={undoEdit}
            onClear={clearPage}
          />
        </>
      )}
      {hasFailed && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title="Your note isn't on the door yet."
          message="Your writing is still here. This phone may be short of space."
          action={{ label: 'Try again', onPress: startExport }}
        />
      )}
      <TextField
        label="What it says (optional)"
        hint="Typed words help anyone who uses a screen reader."
        multiline
        value={text}
        maxCodePoints={TEXT_LIMITS.doorText}
        onChangeText={(newText) => updateDraft(() => ({ text: newText }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 16 } });
