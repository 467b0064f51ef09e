import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES, ThemeContext } from './use-theme';

/** Subscribes to the color scheme once, so that every component changes theme in the same render. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
