import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useServices } from '../services/use-services';
import { Card } from './card';
import { MessageState } from './message-state';

interface PermissionDeniedProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function PermissionDenied(props: PermissionDeniedProps): ReactElement {
  const { openSettings } = useServices();
  return (
    <Card>
      <MessageState {...props} action={{ label: 'Open Settings', onPress: () => void openSettings() }} />
    </Card>
  );
}
