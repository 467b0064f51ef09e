import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { ConnectionBanner } from '../../components/connection-banner';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useRuntime } from '../../runtime-context';
import { useCalendars } from '../../store/hooks';
import { SCREEN_PADDING } from '../../theme/metrics';
import { useTheme } from '../../theme/use-theme';
import { CalendarCard } from './calendar-card';
import { WelcomeView } from './welcome-view';

export function HomeScreen(): ReactElement {
  const { colors } = useTheme();
  const { sync } = useRuntime();
  const calendars = useCalendars();
  // The connection banner reports a failed refresh.
  const refresh = useMutation({ mutationFn: () => sync.refresh(), networkMode: 'always' });

  if (calendars.length === 0) return <WelcomeView />;
  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      header={
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="hero" style={styles.title}>
              Your calendars
            </Text>
            <IconButton
              icon={Settings}
              accessibilityLabel="Settings"
              onPress={() => {
                router.navigate('/settings');
              }}
            />
          </View>
          <ConnectionBanner />
        </View>
      }
      footer={
        <Button
          label="New calendar"
          icon={Plus}
          onPress={() => {
            router.navigate('/new');
          }}
        />
      }
    >
      <FlatList
        data={calendars}
        keyExtractor={(calendar) => calendar.id}
        renderItem={({ item }) => <CalendarCard calendar={item} />}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={styles.list}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={() => {
              refresh.mutate();
            }}
            tintColor={colors.textMuted}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, fontSize: 32 },
  content: { paddingHorizontal: 0, paddingTop: 0 },
  list: { gap: 16, paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: SCREEN_PADDING },
});
