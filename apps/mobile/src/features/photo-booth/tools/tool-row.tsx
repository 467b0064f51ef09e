import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { SCREEN_PADDING } from '../../../theme/metrics';

export const TILE_SIZE = 52;
export const TILE_RADIUS = 12;

/** All rows have the same height, so the card does not resize when the tool changes. */
export const TOOL_ROW_STYLE: ViewStyle = {
  minHeight: 84,
  alignItems: 'center',
  gap: 4,
  paddingHorizontal: SCREEN_PADDING - 4,
};

export function ToolRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={TOOL_ROW_STYLE}>
      {children}
    </ScrollView>
  );
}
