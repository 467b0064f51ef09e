import { TEXT_LIMITS } from '@advent/domain/limits';
import type { ReactElement } from 'react';
import { TextField } from '../../components/text-field';
import type { NameForm } from './use-name-form';

export function NameFields({ form }: { form: NameForm }): ReactElement {
  const { names, hasError, changeName } = form;
  const { recipientName: recipientNameRef, title: titleRef } = form.inputRefs;
  return (
    <>
      <TextField
        ref={recipientNameRef}
        label="Who is it for?"
        placeholder="Their name or nickname"
        value={names.recipientName}
        maxCodePoints={TEXT_LIMITS.recipientName}
        error={hasError('recipientName') ? 'Add their name or nickname.' : null}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => titleRef.current?.focus()}
        onChangeText={(value) => {
          changeName('recipientName', value);
        }}
      />
      <TextField
        ref={titleRef}
        label="Title"
        value={names.title}
        maxCodePoints={TEXT_LIMITS.calendarTitle}
        error={hasError('title') ? 'Give the calendar a title.' : null}
        returnKeyType="done"
        onChangeText={(value) => {
          changeName('title', value);
        }}
      />
    </>
  );
}
