import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { getErrorText } from '../../api/error-text';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { createCalendarRoute, type CalendarProps } from '../../components/calendar-route';
import { Card } from '../../components/card';
import { Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useActions } from '../../store/hooks';
import { NameFields } from '../calendar-details/name-fields';
import { useNameForm } from '../calendar-details/use-name-form';
import { CalendarCover } from '../home/calendar-cover';

function DuplicateCalendar({ calendar }: CalendarProps): ReactElement {
  const { duplicateCalendar } = useActions();
  const form = useNameForm({ recipientName: '', title: calendar.settings.title });
  const [errorText, setErrorText] = useState<string | null>(null);
  const [isCreated, setIsCreated] = useState(false);

  function submitForm(): void {
    if (!form.validateNames()) return;
    try {
      const copyId = duplicateCalendar(calendar.id, form.names);
      setIsCreated(true);
      router.dismissTo('/');
      router.push(`/calendars/${copyId}`);
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  }

  return (
    <Screen
      header={<Header title="Make a copy" subtitle="For someone else" />}
      footer={<Button label="Create the copy" isBusy={isCreated} onPress={submitForm} />}
    >
      <Card>
        <CalendarCover calendar={calendar} />
      </Card>
      {errorText && <Banner tone="danger" icon={TriangleAlert} message={errorText} />}
      <NameFields form={form} />
      <Text variant="caption" color="textMuted">
        The copy is a new draft with the same doors and look. Read them through for anything meant only for{' '}
        {calendar.settings.recipientName}. The secret question isn’t copied.
      </Text>
    </Screen>
  );
}

export const DuplicateScreen = createCalendarRoute(DuplicateCalendar);
