import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useRuntime } from '../../runtime-context';
import type { NotificationPermission } from '../../services/notifications';

const QUERY_KEY = ['notification-permission'];

interface PermissionControl {
  /** Undefined until the first read. It is read again on resume, after a visit to the system settings. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): PermissionControl {
  const { actions, queryClient, services } = useRuntime();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: services.notifications.getPermission,
  });

  const requestPermission = useCallback(async () => {
    actions.setPreferences({ hasRequestedNotifications: true });
    queryClient.setQueryData(QUERY_KEY, await services.notifications.requestPermission());
  }, [actions, queryClient, services]);

  return { permission, requestPermission };
}
