import type { CalendarLength, TemplateName } from '@advent/domain/options';
import { getDefaultAnchor, getDefaultScene } from '@advent/domain/schedule';
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '../../components/button';
import { Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { useDiscardConfirmation } from '../../components/use-discard-confirmation';
import { useServices } from '../../services/use-services';
import { useActions, useToday } from '../../store/hooks';
import { LengthField } from '../calendar-details/length-field';
import { LookFields } from '../calendar-details/look-fields';
import { NameFields } from '../calendar-details/name-fields';
import type { CalendarLook } from '../calendar-details/style-preview';
import { useNameForm } from '../calendar-details/use-name-form';
import { TemplateField } from './template-field';

export function NewCalendarScreen(): ReactElement {
  const { clock } = useServices();
  const { createCalendar } = useActions();
  const today = useToday();
  const [chosenLook, setChosenLook] = useState<Partial<CalendarLook>>({});
  const [length, setLength] = useState<CalendarLength>(24);
  const [template, setTemplate] = useState<TemplateName>('partner');
  const [isCreated, setIsCreated] = useState(false);
  const form = useNameForm({ recipientName: '', title: `${length} little things` });
  const markSaved = useDiscardConfirmation(form.hasTypedInput);

  const dates = { length, ...getDefaultAnchor(today) };
  const look: CalendarLook = {
    style: 'grid',
    cardColor: 'mixed',
    scene: getDefaultScene(dates),
    ...chosenLook,
  };

  const changeLook = useCallback((change: Partial<CalendarLook>) => {
    setChosenLook((previousLook) => ({ ...previousLook, ...change }));
  }, []);

  function submitForm(): void {
    if (!form.validateNames()) return;
    setIsCreated(true);
    const calendarId = createCalendar({
      ...form.names,
      ...look,
      ...dates,
      template,
      unlockTime: '00:00',
      timeZone: clock.getTimeZone(),
    });
    markSaved();
    router.replace(`/calendars/${calendarId}`);
  }

  return (
    <Screen
      header={<Header title="New calendar" subtitle="Free until you send it" />}
      footer={<Button label="Create calendar" isBusy={isCreated} onPress={submitForm} />}
    >
      <NameFields form={form} />
      <LengthField value={length} onChange={setLength} />
      <TemplateField value={template} onChange={setTemplate} />
      <LookFields {...look} onChange={changeLook} />
    </Screen>
  );
}
