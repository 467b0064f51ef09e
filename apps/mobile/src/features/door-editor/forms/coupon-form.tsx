import type { ReactElement } from 'react';
import type { FormProps } from '../door-props';
import { CouponPreview } from '../previews/coupon-preview';
import { NoteField } from './note-field';
import { TitleField } from './title-field';

export function CouponForm({ door, draft, onChange }: FormProps<'coupon'>): ReactElement {
  return (
    <>
      <CouponPreview door={door} draft={draft} />
      <TitleField
        label="Good for"
        placeholder="Breakfast in bed"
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
