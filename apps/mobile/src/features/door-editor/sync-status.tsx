import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorCodeText } from '../../api/error-text';
import { Banner } from '../../components/banner';
import { Text } from '../../components/text';
import { useRuntime } from '../../runtime-context';
import { hasDraftInput } from '../../store/door-draft';
import { useAppState, useConnection, useDoorSyncState } from '../../store/hooks';
import { isSent } from '../../store/local-calendar';
import type { SyncState } from '../../store/selectors';
import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/use-theme';
import type { DoorContext } from './door-props';
import { selectDraft } from './use-door-draft';

function describeSyncState(syncState: SyncState, isHeldBack: boolean): { label: string; icon: LucideIcon } {
  switch (syncState.status) {
    case 'synced':
      return { label: 'Saved', icon: CloudCheck };
    case 'pending':
    case 'unfinished':
      return { label: isHeldBack ? 'Updates when you save' : 'Saved on this phone', icon: Check };
    case 'uploading':
      return { label: `Uploading ${Math.round(syncState.progress * 100)}%`, icon: CloudUpload };
    case 'needs-upload':
      return { label: 'Needs upload', icon: CloudAlert };
    case 'failed':
      return { label: 'Not synced', icon: CloudAlert };
  }
}

export function SyncStatus({ door }: { door: DoorContext }): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const syncState = useDoorSyncState(door.calendarId, door.doorIndex);
  const isOffline = useConnection() === 'offline';
  const hasInput = useAppState((state) => hasDraftInput(selectDraft(state, door)));
  const isCalendarSent = useAppState(({ calendars }) =>
    isSent({ server: calendars[door.calendarId]?.server ?? null }),
  );
  const hasStorageError = useAppState((state) => state.hasStorageError);
  // "Saved on this phone" would contradict the storage error's banner.
  if (!hasInput || (hasStorageError && syncState.status === 'pending')) return null;

  const { label, icon: Icon } = describeSyncState(syncState, isCalendarSent && !isOffline);
  const color = 'errorCode' in syncState ? 'danger' : 'textMuted';
  return (
    <View style={styles.status}>
      <View style={styles.labelRow}>
        <Icon size={16} color={colors[color]} />
        <Text variant="caption" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
          {label}
        </Text>
      </View>
      {syncState.status === 'uploading' && (
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${syncState.progress * 100}%` }]} />
        </View>
      )}
    </View>
  );
}

export function SyncFailureBanner({ door }: { door: DoorContext }): ReactElement | null {
  const { sync } = useRuntime();
  const syncState = useDoorSyncState(door.calendarId, door.doorIndex);
  if (!('errorCode' in syncState)) return null;
  return (
    <Banner
      icon={CloudAlert}
      tone="danger"
      title={syncState.status === 'needs-upload' ? 'The upload didn’t finish.' : 'This door didn’t sync.'}
      message={getErrorCodeText(syncState.errorCode)}
      action={{ label: 'Try again', onPress: () => sync.retry() }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  status: { flexShrink: 1, gap: 4 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  track: { height: 3, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.border },
  progress: { height: 3, backgroundColor: colors.primary },
}));
