import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useRuntime } from '../runtime-context';
import { useAppState, useConnection } from '../store/hooks';
import { Banner } from './banner';

/** Renders nothing while both the server and the phone's storage work. */
export function ConnectionBanner(): ReactElement | null {
  const { sync } = useRuntime();
  const connection = useConnection();
  const hasStorageError = useAppState((state) => state.hasStorageError);

  if (hasStorageError) {
    return (
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title="This phone couldn’t save your changes."
        message="Free up some space and keep the app open."
      />
    );
  }
  switch (connection) {
    case 'offline':
      return <Banner icon={CloudOff} title="You’re offline." message="Everything is saved on this phone." />;
    case 'slow':
      return <Banner icon={Hourglass} title="The connection is slow." message="We’re still trying." />;
    case 'unreachable':
      return (
        <Banner
          icon={CloudOff}
          title="We can’t reach the server."
          message="Everything is saved on this phone."
          action={{ label: 'Reconnect', onPress: sync.retry }}
        />
      );
    case 'reachable':
      return null;
  }
}
