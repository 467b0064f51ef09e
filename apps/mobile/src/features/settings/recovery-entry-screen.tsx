import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { getErrorText } from '../../api/error-text';
import { Button } from '../../components/button';
import { Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import type { Runtime } from '../../runtime';
import { useRuntime } from '../../runtime-context';
import { useConnection } from '../../store/hooks';
import { parseRecoveryCode, RECOVERY_CODE_LENGTH, type RecoveryCodeError } from './recovery-code';

const MAX_INPUT_LENGTH = 120;
const ERROR_TEXTS: Record<RecoveryCodeError, string> = {
  length: `A recovery code has ${RECOVERY_CODE_LENGTH} letters and numbers, in seven groups of four.`,
  checksum: 'That isn’t quite right. Check each character and try again.',
};

/** Resolves with the reason that `input` was refused, or null after a recovery. */
async function recoverCalendars({ actions, sync }: Runtime, input: string): Promise<string | null> {
  const result = parseRecoveryCode(input);
  if ('error' in result) return ERROR_TEXTS[result.error];

  // The phone's own code is accepted, because an earlier attempt can have failed after it saved the key.
  await sync.recoverOwner(result.ownerKey);
  actions.setPreferences({ hasViewedRecoveryCode: true });
  router.dismissTo('/');
  return null;
}

export function RecoveryEntryScreen(): ReactElement {
  const runtime = useRuntime();
  const isOffline = useConnection() === 'offline';
  const [input, setInput] = useState('');
  const recovery = useMutation({ mutationFn: () => recoverCalendars(runtime, input) });

  function handleChangeText(text: string): void {
    setInput(text);
    recovery.reset();
  }

  return (
    <Screen
      header={<Header title="Enter a code" />}
      footer={
        <Button
          label="Bring back my calendars"
          isBusy={recovery.isPending}
          disabledReason={isOffline ? 'Connect to the internet to continue.' : null}
          onPress={() => recovery.mutate()}
        />
      }
    >
      <Text role="heading" variant="title">
        Welcome back
      </Text>
      <Text color="textMuted">
        Enter the code from your other phone to get its calendars and purchases. Anything you’ve made on this
        phone stays, and joins them under that code.
      </Text>
      <TextField
        label="Recovery code"
        value={input}
        maxCodePoints={MAX_INPUT_LENGTH}
        error={recovery.isError ? getErrorText(recovery.error) : recovery.data}
        hint="Capitals, spaces and dashes don’t matter."
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX-XXXX-XXXX"
        multiline
        editable={!recovery.isPending}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={handleChangeText}
        onSubmitEditing={() => recovery.mutate()}
      />
    </Screen>
  );
}
