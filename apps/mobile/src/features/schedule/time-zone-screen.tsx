import { calendarSettingsSchema } from '@advent/domain/schemas/calendar';
import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createCalendarRoute, type CalendarProps } from '../../components/calendar-route';
import { Header } from '../../components/header';
import { List, ListRow } from '../../components/list';
import { MessageState } from '../../components/message-state';
import { Screen } from '../../components/screen';
import { TextField } from '../../components/text-field';
import { useServices } from '../../services/use-services';
import { SCREEN_PADDING } from '../../theme/metrics';
import { useTheme } from '../../theme/use-theme';
import { listSuggestedZones, searchZones } from './zone-search';
import { formatUnlockTimeInZone } from './zone-time';

const MAX_QUERY_LENGTH = 60;
const paramsSchema = calendarSettingsSchema.pick({ anchorDate: true, unlockTime: true, timeZone: true });

function TimeZonePicker({ calendar }: CalendarProps): ReactElement {
  const { colors } = useTheme();
  const deviceTimeZone = useServices().clock.getTimeZone();
  // The parameters carry the Schedule sheet's unsaved values.
  const { anchorDate, unlockTime, timeZone } =
    paramsSchema.safeParse(useLocalSearchParams()).data ?? calendar.settings;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  const options = useMemo(() => {
    const zones = deferredQuery ? searchZones(deferredQuery) : listSuggestedZones([timeZone, deviceTimeZone]);
    return zones.map((zone) => ({
      ...zone,
      deviceTime: formatUnlockTimeInZone({ anchorDate, unlockTime, timeZone: zone.timeZone }, deviceTimeZone),
    }));
  }, [anchorDate, deferredQuery, deviceTimeZone, timeZone, unlockTime]);

  function selectZone(selectedTimeZone: string): void {
    router.dismissTo({
      pathname: `/calendars/${calendar.id}/schedule`,
      params: { timeZone: selectedTimeZone },
    });
  }

  return (
    <Screen
      header={
        <>
          <Header title="Time zone" subtitle={`Where will ${calendar.settings.recipientName} be?`} />
          <View style={styles.search}>
            <TextField
              label="City or country"
              icon={Search}
              value={query}
              onChangeText={setQuery}
              maxCodePoints={MAX_QUERY_LENGTH}
              autoCorrect={false}
              returnKeyType="search"
            />
          </View>
        </>
      }
    >
      {options.length === 0 ? (
        <MessageState
          icon={Globe}
          title="No place found"
          message="Try the country, or the nearest big city."
        />
      ) : (
        <List>
          {options.map((option) => (
            <ListRow
              key={option.timeZone}
              label={
                option.country && option.country !== option.city
                  ? `${option.city}, ${option.country}`
                  : option.city
              }
              detail={
                option.deviceTime === unlockTime
                  ? 'The same time as yours'
                  : `${unlockTime} there is ${option.deviceTime} for you`
              }
              trailing={option.timeZone === timeZone && <Check size={20} color={colors.primary} />}
              onPress={() => {
                selectZone(option.timeZone);
              }}
            />
          ))}
        </List>
      )}
    </Screen>
  );
}

export const TimeZoneScreen = createCalendarRoute(TimeZonePicker);

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 12 },
});
