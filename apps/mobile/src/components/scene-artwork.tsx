import { drawSceneIllustration } from '@advent/design/artwork/scene-illustration';
import type { Scene } from '@advent/domain/options';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Artwork } from './artwork';

interface SceneArtworkProps {
  scene: Scene;
  /** The color of the surface below the illustration. */
  groundColor: string;
  style?: StyleProp<ViewStyle>;
}

export function SceneArtwork({ scene, groundColor, style }: SceneArtworkProps): ReactElement {
  const markup = useMemo(() => drawSceneIllustration(scene, groundColor), [scene, groundColor]);
  return (
    <Artwork
      markup={markup}
      width="100%"
      preserveAspectRatio="xMidYMax slice"
      style={[styles.artwork, style]}
    />
  );
}

// The negative margin hides the antialiased bottom edge.
const styles = StyleSheet.create({ artwork: { aspectRatio: 390 / 150, marginBottom: -1 } });
