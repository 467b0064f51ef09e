import { CALENDAR_LENGTHS, type CalendarLength } from '@advent/domain/options';
import type { ReactElement } from 'react';
import { Segmented } from '../../components/segmented';

const LENGTH_OPTIONS = CALENDAR_LENGTHS.map((value) => ({ value, label: `${value} doors` }));

interface LengthFieldProps {
  value: CalendarLength;
  onChange: (length: CalendarLength) => void;
  isDisabled?: boolean;
}

export function LengthField(props: LengthFieldProps): ReactElement {
  return <Segmented accessibilityLabel="Number of doors" options={LENGTH_OPTIONS} {...props} />;
}
