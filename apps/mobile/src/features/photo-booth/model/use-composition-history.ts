import { useCallback, useState } from 'react';
import { areCompositionsEqual, type Composition } from '../../../store/composition';

/** Consecutive edits with the same `mergeKey` are undone as one. */
export type EditComposition = (update: (composition: Composition) => Composition, mergeKey?: string) => void;

interface History {
  composition: Composition;
  undoStack: Composition[];
  mergeKey?: string;
}

export interface CompositionHistory {
  composition: Composition;
  canUndo: boolean;
  editComposition: EditComposition;
  undoEdit: () => void;
}

export function useCompositionHistory(initialComposition: Composition): CompositionHistory {
  const [history, setHistory] = useState<History>({ composition: initialComposition, undoStack: [] });

  const editComposition = useCallback<EditComposition>((update, mergeKey) => {
    setHistory((previous) => {
      const composition = update(previous.composition);
      if (areCompositionsEqual(composition, previous.composition)) return previous;
      const isMerged = mergeKey !== undefined && mergeKey === previous.mergeKey;
      const undoStack = isMerged ? previous.undoStack : [...previous.undoStack, previous.composition];
      return { composition, undoStack, mergeKey };
    });
  }, []);

  function undoEdit(): void {
    setHistory(({ composition, undoStack }) => ({
      composition: undoStack.at(-1) ?? composition,
      undoStack: undoStack.slice(0, -1),
    }));
  }

  const canUndo = history.undoStack.length > 0;
  return { composition: history.composition, canUndo, editComposition, undoEdit };
}
