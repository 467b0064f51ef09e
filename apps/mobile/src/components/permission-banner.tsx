import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Banner } from './banner';
import { useServices } from '../services/use-services';

interface PermissionBannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  onOpenSettings?: () => void;
}

/** Compact, so that the controls that still work stay in view. */
export function PermissionBanner({ onOpenSettings, ...props }: PermissionBannerProps): ReactElement {
  const services = useServices();

  function openSettings(): void {
    onOpenSettings?.();
    void services.openSettings();
  }

  return <Banner {...props} action={{ label: 'Open Settings', onPress: openSettings }} />;
}
