import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` whenever it changes. `aria-live` works on Android only. */
export function useAnnouncement(text: string | null | undefined): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    // The screens beneath the visible one stay mounted, and would each repeat a connection banner.
    const isCovered = navigation?.isFocused() === false;
    if (text && !isCovered) AccessibilityInfo.announceForAccessibility(text);
  }, [navigation, text]);
}
