import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { MessageState } from '../../components/message-state';
import { Screen } from '../../components/screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen isScrollable={false}>
      <MessageState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your calendars are safe on this phone."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Screen>
  );
}
