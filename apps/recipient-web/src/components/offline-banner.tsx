import { CloudOff } from 'lucide-preact';
import type { VNode } from 'preact';
import { useWindowValue } from '../state/use-window-value';
import styles from './offline-banner.module.css';

const CONNECTION_EVENT_NAMES = ['online', 'offline'];

function readIsOnline(): boolean {
  return navigator.onLine;
}

export function OfflineBanner(): VNode {
  const isOnline = useWindowValue(CONNECTION_EVENT_NAMES, readIsOnline);
  return (
    <div class={styles.region} role="status">
      {!isOnline && (
        <p class={styles.banner}>
          <CloudOff size={20} />
          <span>
            <b>You’re offline.</b> Reconnect to open a door.
          </span>
        </p>
      )}
    </div>
  );
}
