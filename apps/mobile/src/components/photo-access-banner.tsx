import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { PermissionBanner } from './permission-banner';

export function PhotoAccessBanner(): ReactElement {
  return (
    <PermissionBanner
      icon={ImageOff}
      title="We can’t see your photos."
      message="Allow photo access in Settings, then try again."
    />
  );
}
