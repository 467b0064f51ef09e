import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_PADDING } from '../../../theme/metrics';

export const TILE_SIZE = 52;
export const TILE_RADIUS = 12;

/** All rows have the same height, so the card does not resize when the tool changes. */
export function ToolRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 84, alignItems: 'center', gap: 4, paddingHorizontal: SCREEN_PADDING - 4 },
});
