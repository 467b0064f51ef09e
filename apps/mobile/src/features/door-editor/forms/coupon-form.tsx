import { TEXT_LIMITS } from '@advent/domain/limits';
import type { ReactElement } from 'react';
import { TextField } from '../../../components/text-field';
import type { FormProps } from '../door-props';
import { CouponPreview } from '../previews/coupon-preview';
import { NoteField } from './note-field';

export function CouponForm({ door, draft, onChange }: FormProps<'coupon'>): ReactElement {
  return (
    <>
      <CouponPreview door={door} draft={draft} />
      <TextField
        label="Good for"
        placeholder="Breakfast in bed"
        returnKeyType="done"
        maxCodePoints={TEXT_LIMITS.doorTitle}
        value={draft.title}
        onChangeText={(title) => onChange({ title })}
      />
      <NoteField
        label="The small print"
        placeholder="Any Sunday. Pancakes included."
        value={draft.text}
        onChange={onChange}
      />
    </>
  );
}
