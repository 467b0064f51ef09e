import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { MessageState } from './components/message-state';
import { createStyles } from './theme/create-styles';
import { FONT_ASSETS } from './theme/fonts';
import { SCREEN_PADDING } from './theme/metrics';

/** Replaces the routes, because an empty Home would suggest that the calendars are gone. */
export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useEffect(() => hideSplashScreen(), []);
  return (
    <View style={styles.screen}>
      {(areFontsLoaded || fontError) && (
        <MessageState
          icon={HardDrive}
          title="We couldn’t open your calendars"
          message="They’re still on this phone. If its storage is full, free up a little space first."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', padding: SCREEN_PADDING, backgroundColor: colors.background },
}));
