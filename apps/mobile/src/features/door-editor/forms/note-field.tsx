import { TEXT_LIMITS } from '@advent/domain/limits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/text-field';

interface NoteFieldProps {
  label: string;
  placeholder: string;
  hint?: string;
  value: string;
  onChange: (fields: { text: string }) => void;
}

/** Grows with its text instead of scrolling, so that the screen can hold the caret above the keyboard. */
export function NoteField({ onChange, ...props }: NoteFieldProps): ReactElement {
  return (
    <TextField
      multiline
      scrollEnabled={false}
      style={styles.input}
      maxCodePoints={TEXT_LIMITS.doorText}
      onChangeText={(text) => onChange({ text })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 78 } });
