import { drawEnvelope } from '@advent/design/artwork/envelope';
import { TEXT_LIMITS } from '@advent/domain/limits';
import { secretQuestionRequestSchema } from '@advent/domain/schemas/calendar';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Artwork } from '../../components/artwork';
import { Button } from '../../components/button';
import { createCalendarRoute, type CalendarProps } from '../../components/calendar-route';
import { Header } from '../../components/header';
import { navigateBack } from '../../components/navigate-back';
import { NightSky } from '../../components/night-sky';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { useDiscardConfirmation } from '../../components/use-discard-confirmation';
import { useActions } from '../../store/hooks';
import { RADII } from '../../theme/metrics';
import { THEMES } from '../../theme/use-theme';

const ENVELOPE = drawEnvelope();
const EXAMPLE_QUESTION = 'Where did we first meet?';

function SecretQuestion({ calendar: { id, secret, settings, status } }: CalendarProps): ReactElement {
  const { setSecret } = useActions();
  const [question, setQuestion] = useState(secret?.question ?? '');
  const [answer, setAnswer] = useState(secret?.answer ?? '');
  const [invalidFields, setInvalidFields] = useState<unknown[]>([]);
  const answerInput = useRef<TextInput>(null);
  const hasChanges = question !== (secret?.question ?? '') || answer !== (secret?.answer ?? '');
  const markSaved = useDiscardConfirmation(hasChanges);

  function saveAndClose(value: Parameters<typeof setSecret>[1]): void {
    setSecret(id, value);
    markSaved();
    navigateBack();
  }

  function submitForm(): void {
    const result = secretQuestionRequestSchema.safeParse({ question, answer });
    if (!hasChanges) navigateBack();
    else if (result.success) saveAndClose(result.data);
    else if (question.trim() === '' && answer.trim() === '') saveAndClose(null);
    else setInvalidFields(result.error.issues.map((issue) => issue.path[0]));
  }

  return (
    <Screen
      header={<Header title="Secret question" subtitle="Optional" />}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <NightSky scene={settings.scene} style={styles.sky}>
        <Artwork markup={ENVELOPE} width={120} height={80} style={styles.envelope} />
        <Text aria-hidden variant="heading" isCentered numberOfLines={2} style={styles.previewText}>
          {question.trim() || EXAMPLE_QUESTION}
        </Text>
      </NightSky>
      <Text color="textMuted">
        Only someone who knows the answer can open the calendar. Leave both empty, and the link alone is
        enough.
      </Text>
      <TextField
        label="Question"
        placeholder={EXAMPLE_QUESTION}
        multiline
        submitBehavior="submit"
        returnKeyType="next"
        onSubmitEditing={() => answerInput.current?.focus()}
        value={question}
        maxCodePoints={TEXT_LIMITS.secretQuestion}
        error={invalidFields.includes('question') ? 'Add the question, or clear the answer.' : null}
        onChangeText={(text) => {
          setQuestion(text);
          setInvalidFields([]);
        }}
      />
      <TextField
        ref={answerInput}
        label="Answer"
        placeholder={
          secret?.answer === null ? 'Hidden. Type it again to change it.' : 'One or two words work best'
        }
        value={answer}
        maxCodePoints={TEXT_LIMITS.secretAnswer}
        error={invalidFields.includes('answer') ? 'Add the answer, or clear the question.' : null}
        hint={`Capitals, accents and punctuation don’t matter.${status === 'draft' ? '' : ` If you change it, ${settings.recipientName} is asked again.`}`}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(text) => {
          setAnswer(text);
          setInvalidFields([]);
        }}
      />
      {secret && (
        <Button
          variant="destructive"
          label="Remove the question"
          onPress={() => {
            saveAndClose(null);
          }}
        />
      )}
    </Screen>
  );
}

export const SecretQuestionScreen = createCalendarRoute(SecretQuestion);

const styles = StyleSheet.create({
  sky: {
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 44,
    paddingVertical: 24,
    borderRadius: RADII.card,
  },
  envelope: { transform: [{ rotate: '-3deg' }] },
  previewText: { color: THEMES.dark.colors.text },
});
