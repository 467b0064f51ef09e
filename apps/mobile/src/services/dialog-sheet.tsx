import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/button';
import { Text } from '../components/text';
import { createStyles } from '../theme/create-styles';
import { RADII, SCREEN_PADDING } from '../theme/metrics';
import type { ActionMenu } from './dialogs';

interface DialogSheetProps {
  menu: ActionMenu<string>;
  onClose: (value: string | null) => void;
}

export function DialogSheet({ menu, onClose }: DialogSheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = (): void => onClose(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={menu.title}
      onRequestClose={dismiss}
    >
      <View style={[styles.scrim, { paddingTop: top }]}>
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={dismiss} />
        <ScrollView
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + 12 }]}
        >
          <View style={styles.text}>
            <Text variant="heading" role="heading">
              {menu.title}
            </Text>
            {menu.message ? <Text color="textMuted">{menu.message}</Text> : null}
          </View>
          {menu.actions.map(({ value, label, isDestructive }) => (
            <Button
              key={value}
              label={label}
              variant={isDestructive ? 'destructive' : 'secondary'}
              onPress={() => onClose(value)}
            />
          ))}
          <Button label={menu.cancelLabel ?? 'Cancel'} variant="plain" onPress={dismiss} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(6, 14, 24, 0.55)' },
  sheet: {
    flexGrow: 0,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  content: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 24 },
  text: { gap: 8, marginBottom: 12 },
}));
