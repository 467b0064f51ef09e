import type { Scene } from '@advent/domain/options';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NightSky } from '../../../components/night-sky';
import { RADII, SCREEN_PADDING } from '../../../theme/metrics';

/** Previews are laid out at this width and scaled down on narrower phones. */
const LAYOUT_WIDTH = 335;
const DEFAULT_HEIGHT = 236;

export const PREVIEW_SHADOW = '0 12px 24px #00000066';
/** Separates a midnight object from the sky. */
export const PREVIEW_EDGE_COLOR = '#FFFFFF33';

interface PreviewStageProps {
  scene: Scene;
  accessibilityLabel: string;
  /** Fixed, so that the fields below do not move while the creator types. */
  height?: number;
  children: ReactNode;
}

/** The recipient's night sky, behind the object that a door holds. */
export function PreviewStage({
  scene,
  accessibilityLabel,
  height = DEFAULT_HEIGHT,
  children,
}: PreviewStageProps): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const scale = Math.min(1, (windowWidth - 2 * SCREEN_PADDING) / LAYOUT_WIDTH);
  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      <NightSky scene={scene} style={[styles.stage, { height: height * scale }]}>
        <View style={[styles.content, { height, transform: [{ scale }] }]}>{children}</View>
      </NightSky>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: '#FFFFFF14',
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { width: LAYOUT_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
