import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useServices } from '../../services/use-services';

/** Asks before the back button, the back swipe or Android's back action closes the screen. */
export function useDiscardConfirmation(hasUnsavedEdits: boolean, onDiscard: () => void): void {
  const navigation = useNavigation();
  const { dialogs } = useServices();

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    const confirmation = dialogs.confirm({
      title: 'Leave the Photo Booth?',
      message: "What you made here isn't on the door yet, and will be lost.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    void confirmation.then((isConfirmed) => {
      if (!isConfirmed) return;
      onDiscard();
      navigation.dispatch(data.action);
    });
  });
}
