import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../theme/metrics';
import { ActionMenu, type MenuItem } from './action-menu';
import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { Text } from './text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  action?: ReactNode;
  menuItems?: MenuItem[];
}

export function Header({
  title,
  subtitle,
  onBack = navigateBack,
  action,
  menuItems,
}: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="heading" isCentered numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textMuted"
            isCentered
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>
        {action}
        {menuItems && <ActionMenu items={menuItems} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 8,
  },
  titles: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: 8 },
});
