import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import Copy from 'lucide-react-native/icons/copy';
import Palette from 'lucide-react-native/icons/palette';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef, type ReactElement } from 'react';
import type { MenuItem } from '../../components/action-menu';
import type { CalendarProps } from '../../components/calendar-route';
import { Header } from '../../components/header';
import { useRuntime } from '../../runtime-context';
import { useAppState, useCalendarSyncState, useConnection } from '../../store/hooks';
import type { SyncState } from '../../store/selectors';
import type { DoorMove } from './use-door-move';

function describeSyncState(syncState: SyncState, isConnected: boolean, hasStorageError: boolean): string {
  if (syncState.status === 'synced') return 'Saved';
  if (hasStorageError) return 'Not saved yet';
  if (syncState.status === 'uploading') return `Uploading ${Math.round(syncState.progress * 100)}%`;
  return syncState.status === 'pending' && isConnected ? 'Saving…' : 'Saved on this phone';
}

export function EditorHeader({ calendar, move }: CalendarProps & { move: DoorMove }): ReactElement {
  const { id, settings } = calendar;
  const { actions, services } = useRuntime();
  const connection = useConnection();
  const syncText = describeSyncState(
    useCalendarSyncState(id),
    connection === 'reachable' || connection === 'slow',
    useAppState((state) => state.hasStorageError),
  );

  const isDeletionConfirmed = useRef(false);

  // Deleting before the screen unmounts would show "not found" during the closing transition.
  useEffect(
    () => () => {
      if (isDeletionConfirmed.current) actions.deleteDraft(id);
    },
    [actions, id],
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await services.dialogs.confirm({
      title: 'Delete this draft?',
      message: `“${settings.title}” and everything behind its doors will be gone for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    isDeletionConfirmed.current = true;
    router.dismissTo('/');
  }

  const menuItems: MenuItem[] = [
    {
      label: 'Title and look',
      icon: Palette,
      onPress: () => {
        router.navigate(`/calendars/${id}/details`);
      },
    },
    { label: 'Move doors', icon: ArrowLeftRight, onPress: move.startMove },
    {
      label: 'Make a copy',
      icon: Copy,
      onPress: () => {
        router.navigate(`/calendars/${id}/duplicate`);
      },
    },
    calendar.status === 'draft'
      ? { label: 'Delete draft', icon: Trash2, isDestructive: true, onPress: () => void confirmDeletion() }
      : {
          label: 'Activity',
          icon: Bell,
          onPress: () => {
            router.dismissTo(`/calendars/${id}/activity`);
          },
        },
  ];

  return (
    <Header
      title={settings.title}
      subtitle={`For ${settings.recipientName} · ${syncText}`}
      menuItems={move.isActive ? undefined : menuItems}
    />
  );
}
