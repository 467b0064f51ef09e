import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** On iOS 26 the back swipe starts anywhere on the screen, so a stroke to the right could trigger it. */
export function useDisabledBackSwipe(): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}
