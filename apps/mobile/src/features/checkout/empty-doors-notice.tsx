import { router } from 'expo-router';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactElement } from 'react';
import { Banner } from '../../components/banner';
import { describeEmptyDoors } from './door-list-text';

interface EmptyDoorsNoticeProps {
  calendarId: string;
  /** Ascending. Nothing is rendered when it is empty. */
  doorIndexes: number[];
  message: string;
}

export function EmptyDoorsNotice({
  calendarId,
  doorIndexes,
  message,
}: EmptyDoorsNoticeProps): ReactElement | null {
  const [firstIndex] = doorIndexes;
  if (firstIndex === undefined) return null;
  return (
    <Banner
      icon={SquareDashed}
      title={`${describeEmptyDoors(doorIndexes)}.`}
      message={message}
      action={{
        label: `Fill door ${firstIndex}`,
        onPress: () => router.navigate(`/calendars/${calendarId}/doors/${firstIndex}`),
      }}
    />
  );
}
