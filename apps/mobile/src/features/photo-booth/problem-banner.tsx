import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/banner';
import { PermissionBanner } from '../../components/permission-banner';
import { SCREEN_PADDING } from '../../theme/metrics';
import type { PhotoProblem } from './use-booth-photos';

export type BoothProblem = PhotoProblem | 'export-failed';

const PROBLEM_BANNERS = {
  'camera-denied': {
    icon: CameraOff,
    title: 'The camera is off for this app.',
    message: 'Allow it in Settings, or choose from your library.',
  },
  'library-denied': {
    icon: ImageOff,
    title: 'Photos are off for this app.',
    message: 'Allow them in Settings, or use the camera.',
  },
  unreadable: {
    icon: ImageOff,
    title: "A photo couldn't be opened.",
    message: 'Try it again, or choose another.',
  },
  'export-failed': {
    icon: TriangleAlert,
    title: "That didn't save.",
    message: 'Everything is still here. This phone may be short of space.',
  },
} as const;

export function ProblemBanner({ problem }: { problem: BoothProblem }): ReactElement {
  const isDenied = problem === 'camera-denied' || problem === 'library-denied';
  const content = PROBLEM_BANNERS[problem];
  return (
    <View style={styles.container}>
      {isDenied ? <PermissionBanner {...content} /> : <Banner tone="danger" {...content} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SCREEN_PADDING } });
