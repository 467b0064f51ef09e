import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useServices } from '../services/use-services';
import { Banner } from './banner';

export function PhotoAccessBanner(): ReactElement {
  const { openSettings } = useServices();
  return (
    <Banner
      icon={ImageOff}
      title="We can’t see your photos."
      message="Allow photo access in Settings, then try again."
      action={{ label: 'Open Settings', onPress: () => void openSettings() }}
    />
  );
}
