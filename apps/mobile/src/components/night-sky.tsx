import { drawStarField } from '@advent/design/artwork/star-field';
import { SCENE_THEMES } from '@advent/design/scenes';
import type { Scene } from '@advent/domain/options';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Artwork } from './artwork';

const STAR_FIELD = drawStarField(390, 560, 9);

interface NightSkyProps {
  scene?: Scene;
  /** Pass false for a swatch, where the stars are too small to see and only add native views. */
  hasStars?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function NightSky({
  scene = 'winter',
  hasStars = true,
  style,
  children,
}: NightSkyProps): ReactElement {
  return (
    <LinearGradient colors={SCENE_THEMES[scene].skyColors} style={[styles.sky, style]}>
      {hasStars && (
        <Artwork markup={STAR_FIELD} preserveAspectRatio="xMidYMin slice" style={StyleSheet.absoluteFill} />
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ sky: { overflow: 'hidden' } });
