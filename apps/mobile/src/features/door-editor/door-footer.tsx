import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { navigateBack } from '../../components/navigate-back';
import { Text } from '../../components/text';
import { useAppState } from '../../store/hooks';
import { summarizeDoors } from '../../store/selectors';
import { createStyles } from '../../theme/create-styles';
import { navigateToDoor } from './door-navigation';
import type { DoorContext } from './door-props';
import { getMissingStep } from './missing-content';
import { selectDraft } from './use-door-draft';

/** Every edit is already stored, so both buttons only navigate. */
export function DoorFooter({ door }: { door: DoorContext }): ReactElement {
  const styles = useStyles();
  const missingStep = useAppState((state) => {
    const draft = selectDraft(state, door);
    return draft && getMissingStep(draft);
  });
  const nextIndex = useAppState(({ calendars }) => {
    const calendar = calendars[door.calendarId];
    return (
      calendar &&
      summarizeDoors(calendar).find(({ index, isOpened }) => index > door.doorIndex && !isOpened)?.index
    );
  });

  return (
    <>
      <View style={styles.separator} />
      {missingStep ? (
        <Text
          variant="caption"
          color="textMuted"
          isCentered
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          style={styles.hint}
        >
          {missingStep} to fill this door.
        </Text>
      ) : null}
      <View style={styles.buttons}>
        <Button
          label="Save"
          variant={nextIndex ? 'secondary' : 'primary'}
          onPress={navigateBack}
          style={styles.saveButton}
        />
        {nextIndex !== undefined && (
          <Button
            label="Next door"
            trailingIcon={ArrowRight}
            onPress={() => navigateToDoor(door.calendarId, nextIndex)}
            style={styles.nextButton}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  separator: { position: 'absolute', top: 0, left: 0, right: 0, height: 1, backgroundColor: colors.border },
  hint: { marginVertical: -4 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  saveButton: { flex: 2 },
  nextButton: { flex: 3 },
}));
