import type { Services } from '@advent/mobile/src/services/services';
import { Appearance } from 'react-native';

/** Adds an override to react-native-web's `Appearance`, which only follows the media query. */
export function installColorSchemeOverride(): Services['setColorScheme'] {
  const darkQuery = matchMedia('(prefers-color-scheme: dark)');
  const listeners = new Set<(preferences: { colorScheme: 'light' | 'dark' }) => void>();
  let chosenScheme: Parameters<Services['setColorScheme']>[0] = 'system';

  function getColorScheme(): 'light' | 'dark' {
    if (chosenScheme !== 'system') return chosenScheme;
    return darkQuery.matches ? 'dark' : 'light';
  }

  function notifyListeners(): void {
    for (const listener of [...listeners]) listener({ colorScheme: getColorScheme() });
  }

  darkQuery.addEventListener('change', notifyListeners);
  Appearance.getColorScheme = getColorScheme;
  Appearance.addChangeListener = (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (scheme) => {
    chosenScheme = scheme;
    notifyListeners();
  };
}
