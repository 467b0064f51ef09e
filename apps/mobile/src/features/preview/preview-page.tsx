import type { ViewLinkRequest } from '@advent/domain/schemas/calendar';
import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorText } from '../../api/error-text';
import { MessageState } from '../../components/message-state';
import { useRuntime } from '../../runtime-context';
import { useConnection } from '../../store/hooks';
import { RADII } from '../../theme/metrics';
import { THEMES } from '../../theme/use-theme';
import { PreviewSkeleton } from './preview-skeleton';

interface PreviewPageProps {
  calendarId: string;
  view: ViewLinkRequest['view'];
  onRetry: () => void;
}

/** One attempt to show the recipient's page. Remount it to request a new link. */
export function PreviewPage({ calendarId, view, onRetry }: PreviewPageProps): ReactElement {
  const { api, sync, services } = useRuntime();
  const isOffline = useConnection() === 'offline';
  const [pageStatus, setPageStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const attemptId = useId();
  const link = useQuery({
    queryKey: ['view-link', calendarId, view, attemptId],
    async queryFn() {
      // The album shows opened doors only, which no pending edit can change.
      if (view === 'preview') await sync.confirmCalendar(calendarId);
      return api.createViewLink(calendarId, view);
    },
    enabled: !isOffline,
    // A refetch would change the URL and reload the page while the creator is reading it.
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  if (isOffline && pageStatus !== 'loaded') {
    return (
      <MessageState
        icon={CloudOff}
        title="You’re offline"
        message="This page needs a connection. It will open as soon as you’re back online."
      />
    );
  }
  if (link.isError || pageStatus === 'failed') {
    return (
      <MessageState
        icon={EyeOff}
        title="We couldn’t open it"
        message={getErrorText(link.error)}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <View style={styles.page}>
      {link.data && (
        <View style={styles.frame}>
          <services.WebView
            url={services.apiUrl + link.data.url}
            accessibilityLabel={view === 'album' ? 'The album' : 'The calendar as they will see it'}
            onLoad={() => {
              setPageStatus((status) => (status === 'failed' ? status : 'loaded'));
            }}
            onError={() => {
              setPageStatus('failed');
            }}
            style={styles.webView}
          />
        </View>
      )}
      {pageStatus === 'loading' && <PreviewSkeleton calendarId={calendarId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  frame: { flex: 1, marginHorizontal: 6, borderRadius: RADII.card, overflow: 'hidden' },
  webView: { flex: 1, backgroundColor: THEMES.dark.colors.background },
});
