import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useServices } from '../services/use-services';

/**
 * Asks before the back button, the swipe gesture or Android back discards typed text.
 * Call the returned `markSaved` before navigating away from a saved form.
 */
export function useDiscardConfirmation(hasUnsavedInput: boolean): () => void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  async function confirmLeaving(): Promise<boolean> {
    if (isSaved.current) return true;
    return dialogs.confirm({
      title: 'Discard what you’ve typed?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return function markSaved(): void {
    isSaved.current = true;
  };
}
