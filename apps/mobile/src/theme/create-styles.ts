import { StyleSheet } from 'react-native';
import { THEMES, useTheme, type ThemeColors } from './use-theme';

/** Builds a style sheet per theme at module load and returns a hook that selects the current one. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  defineStyles: (colors: ThemeColors) => T,
): () => T {
  const lightStyles = StyleSheet.create(defineStyles(THEMES.light.colors));
  const darkStyles = StyleSheet.create(defineStyles(THEMES.dark.colors));
  return function useStyles(): T {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
