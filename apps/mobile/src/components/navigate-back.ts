import { router } from 'expo-router';

/** A screen opened from a notification or a link can be the only entry in the stack. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
