import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

interface ArtworkProps {
  /** A standalone SVG document. */
  markup: string;
  width?: DimensionValue;
  height?: DimensionValue;
  preserveAspectRatio?: string;
  style?: StyleProp<ViewStyle>;
}

/** A decorative illustration, hidden from screen readers. */
export function Artwork({
  markup,
  width,
  height,
  preserveAspectRatio = 'xMidYMid meet',
  style,
}: ArtworkProps): ReactElement {
  return (
    <View aria-hidden style={[styles.artwork, { width, height }, style]}>
      <SvgXml xml={markup} width="100%" height="100%" preserveAspectRatio={preserveAspectRatio} />
    </View>
  );
}

const styles = StyleSheet.create({ artwork: { pointerEvents: 'none' } });
