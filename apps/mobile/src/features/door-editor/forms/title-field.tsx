import { TEXT_LIMITS } from '@advent/domain/limits';
import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '../../../components/text-field';

export function TitleField(props: Omit<ComponentProps<typeof TextField>, 'maxCodePoints'>): ReactElement {
  return <TextField returnKeyType="done" maxCodePoints={TEXT_LIMITS.doorTitle} {...props} />;
}
