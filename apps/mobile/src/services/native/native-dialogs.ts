import { ActionSheetIOS, Alert, Platform } from 'react-native';
import type { ActionMenu, Dialogs } from '../dialogs';
import { createSheetDialogs } from '../sheet-dialogs';

function showActionSheet<T extends string>({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
}: ActionMenu<T>): Promise<T | null> {
  return new Promise((resolve) => {
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        message,
        options: [...actions.map(({ label }) => label), cancelLabel],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap(({ isDestructive }, index) => (isDestructive ? [index] : [])),
      },
      (buttonIndex) => resolve(actions[buttonIndex]?.value ?? null),
    );
  });
}

const sheetDialogs = createSheetDialogs();

export const nativeDialogs: Dialogs = {
  Host: sheetDialogs.Host,
  // Android has no system action sheet, and its alert holds at most three buttons.
  chooseAction: Platform.OS === 'ios' ? showActionSheet : sheetDialogs.chooseAction,
  showAlert: ({ title, message }) =>
    new Promise((resolve) => {
      const onPress = (): void => resolve();
      Alert.alert(title, message, [{ text: 'OK', onPress }], { cancelable: true, onDismiss: onPress });
    }),
  confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
    new Promise((resolve) => {
      const cancel = (): void => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: cancel },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: cancel },
      );
    }),
};
