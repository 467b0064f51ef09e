import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  accessibilityLabel: string;
  onPress: () => void;
  haptic?: 'selection' | 'impact';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  accessibilityLabel,
  role = 'button',
  onPress,
  haptic,
  style,
  ...props
}: TouchableProps): ReactElement {
  function handlePress(): void {
    if (haptic === 'selection') void selectionAsync();
    if (haptic === 'impact') void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] } });
