import { useLocalSearchParams } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createCalendarRoute, type CalendarProps } from '../../components/calendar-route';
import { Header } from '../../components/header';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { useDisabledBackSwipe } from '../../components/use-disabled-back-swipe';
import { PreviewPage } from './preview-page';

function CalendarPreview({ calendar }: CalendarProps): ReactElement {
  const view = useLocalSearchParams().view === 'album' ? 'album' : 'preview';
  const [attemptCount, setAttemptCount] = useState(0);
  // The page has scratch cards and album pages, which take horizontal drags.
  useDisabledBackSwipe();

  function reloadPage(): void {
    setAttemptCount(attemptCount + 1);
  }

  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      header={
        <Header
          title={view === 'album' ? 'Album' : 'Preview'}
          subtitle={
            view === 'album' ? calendar.settings.title : `As ${calendar.settings.recipientName} will see it`
          }
          action={<IconButton icon={RotateCw} accessibilityLabel="Reload" onPress={reloadPage} />}
        />
      }
    >
      <PreviewPage key={attemptCount} calendarId={calendar.id} view={view} onRetry={reloadPage} />
    </Screen>
  );
}

export const PreviewScreen = createCalendarRoute(CalendarPreview);

const styles = StyleSheet.create({ content: { paddingHorizontal: 0, marginBottom: 6 } });
