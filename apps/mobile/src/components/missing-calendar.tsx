import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { MessageState } from './message-state';
import { Screen } from './screen';

export function MissingCalendar(): ReactElement {
  return (
    <Screen>
      <MessageState
        icon={CalendarX}
        title="We can’t find that"
        message="The calendar may have ended or been deleted."
        action={{
          label: 'Go to your calendars',
          onPress: () => {
            router.dismissTo('/');
          },
        }}
      />
    </Screen>
  );
}
