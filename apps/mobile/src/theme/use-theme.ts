import { THEME_COLORS, type ThemeColors as TokenColors } from '@advent/design/tokens';
import { createContext, use } from 'react';

export interface ThemeColors extends TokenColors {
  inputBorder: string;
}

interface Theme {
  colors: ThemeColors;
  isDark: boolean;
}

export const THEMES: Record<'light' | 'dark', Theme> = {
  light: { colors: { ...THEME_COLORS.light, inputBorder: '#CDBFA6' }, isDark: false },
  dark: { colors: { ...THEME_COLORS.dark, inputBorder: '#4C6886' }, isDark: true },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
