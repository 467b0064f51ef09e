import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADII, SCREEN_PADDING } from '../theme/metrics';
import { IconButton } from './icon-button';
import { List, ListRow } from './list';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
  disabledReason?: string | null;
}

/** The header's overflow button and the menu that opens beneath it. */
export function ActionMenu({ items }: { items: MenuItem[] }): ReactElement {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  function closeMenu(): void {
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="More options"
        onPress={() => {
          setIsOpen(true);
        }}
      />
      {/* No animation: iOS cannot present a sheet or a picker while a modal is animating out. */}
      <Modal
        visible={isOpen}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closeMenu}
      >
        <View
          onAccessibilityEscape={closeMenu}
          style={[
            styles.overlay,
            { paddingTop: insets.top + MIN_TOUCH_SIZE + 16, paddingBottom: insets.bottom },
          ]}
        >
          <Pressable
            role="button"
            aria-label="Close menu"
            style={StyleSheet.absoluteFill}
            onPress={closeMenu}
          />
          <ScrollView role="menu" bounces={false} style={styles.menu}>
            <List>
              {items.map(({ disabledReason, onPress, ...item }) => (
                <ListRow
                  key={item.label}
                  role="menuitem"
                  detail={disabledReason ?? undefined}
                  isDisabled={Boolean(disabledReason)}
                  onPress={() => {
                    closeMenu();
                    onPress();
                  }}
                  {...item}
                />
              ))}
            </List>
          </ScrollView>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'flex-end',
    paddingHorizontal: SCREEN_PADDING,
    backgroundColor: '#06101C66',
  },
  menu: { flexGrow: 0, width: 280, borderRadius: RADII.card, boxShadow: '0 12px 32px #00000040' },
});
