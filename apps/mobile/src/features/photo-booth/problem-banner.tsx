import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/banner';
import { useServices } from '../../services/use-services';
import { SCREEN_PADDING } from '../../theme/metrics';
import type { PhotoProblem } from './use-booth-photos';

export type BoothProblem = PhotoProblem | 'export-failed';

const PROBLEM_BANNERS = {
  'camera-denied': {
    icon: CameraOff,
    tone: 'notice',
    title: 'The camera is off for this app.',
    message: 'Allow it in Settings, or choose from your library.',
  },
  'library-denied': {
    icon: ImageOff,
    tone: 'notice',
    title: 'Photos are off for this app.',
    message: 'Allow them in Settings, or use the camera.',
  },
  unreadable: {
    icon: ImageOff,
    tone: 'danger',
    title: "A photo couldn't be opened.",
    message: 'Try it again, or choose another.',
  },
  'export-failed': {
    icon: TriangleAlert,
    tone: 'danger',
    title: "That didn't save.",
    message: 'Everything is still here. This phone may be short of space.',
  },
} as const;

export function ProblemBanner({ problem }: { problem: BoothProblem }): ReactElement {
  const { openSettings } = useServices();
  const isDenied = problem === 'camera-denied' || problem === 'library-denied';
  const action = isDenied ? { label: 'Open Settings', onPress: () => void openSettings() } : undefined;
  return (
    <View style={styles.container}>
      <Banner {...PROBLEM_BANNERS[problem]} action={action} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SCREEN_PADDING } });
