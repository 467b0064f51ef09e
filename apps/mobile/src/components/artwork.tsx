import { type ReactElement, useDeferredValue } from 'react';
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
  // Each SVG element is a native view, so an illustration mounts after the screen's first frame.
  const deferredMarkup = useDeferredValue<string | null>(markup, null);

  return (
    <View aria-hidden style={[styles.artwork, { width, height }, style]}>
      <SvgXml xml={deferredMarkup} width="100%" height="100%" preserveAspectRatio={preserveAspectRatio} />
    </View>
  );
}

const styles = StyleSheet.create({ artwork: { pointerEvents: 'none' } });
