import { SCENE_THEMES } from '@advent/design/scenes';
import type { Scene } from '@advent/domain/options';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { NightSky } from '../../components/night-sky';
import { SceneArtwork } from '../../components/scene-artwork';

/** A decorative card that shows `children` in the sky above the calendar's scene. */
export function SceneBanner({ scene, children }: { scene: Scene; children: ReactNode }): ReactElement {
  return (
    <Card aria-hidden>
      <NightSky scene={scene} style={styles.sky}>
        <SceneArtwork scene={scene} groundColor={SCENE_THEMES[scene].groundColor} />
        <View style={styles.subject}>{children}</View>
      </NightSky>
    </Card>
  );
}

const styles = StyleSheet.create({
  sky: { height: 182, justifyContent: 'flex-end' },
  subject: {
    position: 'absolute',
    top: 16,
    alignSelf: 'center',
    borderRadius: 8,
    boxShadow: '0 12px 28px #00000077',
    transform: [{ rotate: '-3deg' }],
  },
});
