import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { FONT_ASSETS } from '../../theme/fonts';
import { useTheme } from '../../theme/use-theme';
import { usePurchaseReplay } from '../checkout/use-purchase-replay';
import { DrawingRecovery } from '../handwriting/drawing-recovery';
import { useNotifications } from '../notifications/use-notifications';

/** Mounts after the fonts, because a tapped notification navigates from an effect and needs the stack. */
function RootStack(): ReactElement {
  usePurchaseReplay();
  useNotifications();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Screen
        name="calendars/[calendarId]/schedule"
        options={{
          presentation: 'formSheet',
          sheetAllowedDetents: [0.85],
          sheetGrabberVisible: true,
          sheetCornerRadius: 30,
        }}
      />
      {/* A card pushed from a sheet would open behind it on iOS. */}
      <Stack.Screen name="calendars/[calendarId]/time-zone" options={{ presentation: 'fullScreenModal' }} />
    </Stack>
  );
}

/** `AppProviders` supplies the safe-area provider. */
export function RootLayout(): ReactElement | null {
  const { colors, isDark } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app is still usable with the system font.
  const isReady = areFontsLoaded || fontError !== null;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = { ...baseTheme.colors, background: colors.background, primary: colors.primary };

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <KeyboardProvider>
        <NavigationThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <RootStack />
          <DrawingRecovery />
        </NavigationThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
