import { useCallback, type ReactElement } from 'react';
import { Button } from '../../components/button';
import { createCalendarRoute, type CalendarProps } from '../../components/calendar-route';
import { FieldGroup } from '../../components/field-group';
import { Header } from '../../components/header';
import { navigateBack } from '../../components/navigate-back';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useActions } from '../../store/hooks';
import { useIsScheduleLocked } from '../schedule/use-is-schedule-locked';
import { CoverField } from './cover-field';
import { LengthField } from './length-field';
import { LookFields } from './look-fields';
import { NameFields } from './name-fields';
import type { CalendarLook } from './style-preview';
import { useLengthChange } from './use-length-change';
import { useNameForm } from './use-name-form';

function CalendarDetails({ calendar }: CalendarProps): ReactElement {
  const { id, settings } = calendar;
  const { updateSettings } = useActions();
  const changeLength = useLengthChange(calendar);
  const isLengthLocked = useIsScheduleLocked(calendar);
  const form = useNameForm(settings, (change) => {
    updateSettings(id, change);
  });

  const changeLook = useCallback(
    (change: Partial<CalendarLook>) => {
      updateSettings(id, change);
    },
    [id, updateSettings],
  );

  function closeScreen(): void {
    if (form.validateNames()) navigateBack();
  }

  return (
    <Screen
      header={<Header title="Title and look" subtitle="Changes save as you go" />}
      footer={<Button label="Done" onPress={closeScreen} />}
    >
      <NameFields form={form} />
      <FieldGroup label="Length">
        <LengthField
          value={settings.length}
          isDisabled={isLengthLocked}
          onChange={(length) => void changeLength(length)}
        />
        <Text variant="caption" color="textMuted">
          {isLengthLocked
            ? 'The first door has unlocked, so the length can’t change.'
            : 'Once you have filled the last door, it stays last.'}
        </Text>
      </FieldGroup>
      <LookFields
        style={settings.style}
        cardColor={settings.cardColor}
        scene={settings.scene}
        onChange={changeLook}
      />
      <CoverField calendar={calendar} />
    </Screen>
  );
}

export const DetailsScreen = createCalendarRoute(CalendarDetails);
