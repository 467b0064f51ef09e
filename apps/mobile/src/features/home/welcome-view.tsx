import { drawEnvelope } from '@advent/design/artwork/envelope';
import { CARD_PALETTES } from '@advent/design/tokens';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Artwork } from '../../components/artwork';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { NightSky } from '../../components/night-sky';
import { SceneArtwork } from '../../components/scene-artwork';
import { Text } from '../../components/text';
import { createStyles } from '../../theme/create-styles';
import { SCREEN_PADDING } from '../../theme/metrics';
import { useTheme } from '../../theme/use-theme';

const ENVELOPE = drawEnvelope();
const MAX_ENVELOPE_WIDTH = 290;

/** Home without calendars. */
export function WelcomeView(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const envelopeWidth = Math.min(MAX_ENVELOPE_WIDTH, width * 0.74, (height - 320) * 0.52);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <NightSky style={[styles.sky, { paddingTop: insets.top }]}>
          <View style={styles.settings}>
            <IconButton
              icon={Settings}
              variant="onNight"
              accessibilityLabel="Settings"
              onPress={() => {
                router.navigate('/settings');
              }}
            />
          </View>
          <View aria-hidden style={styles.envelopeArea}>
            <View style={styles.envelope}>
              <Artwork markup={ENVELOPE} width={envelopeWidth} height={envelopeWidth / 1.5} />
              <Text
                variant="script"
                isCentered
                allowFontScaling={false}
                style={[styles.address, { fontSize: envelopeWidth / 10, lineHeight: envelopeWidth / 8 }]}
              >
                for someone you love
              </Text>
            </View>
          </View>
          <SceneArtwork scene="winter" groundColor={colors.background} />
        </NightSky>
        <View style={styles.introduction}>
          <Text role="heading" variant={width < 360 ? 'title' : 'hero'} isCentered>
            {'A little surprise,\nevery single day'}
          </Text>
          <Text color="textMuted" isCentered>
            Fill the doors with photos, notes and promises. Send it as one private link.
          </Text>
        </View>
      </ScrollView>
      <View style={[styles.buttons, { marginBottom: insets.bottom + 4 }]}>
        <Button label="Create a calendar" onPress={() => router.navigate('/new')} />
        <Button
          label="I have a recovery code"
          variant="plain"
          isCompact
          onPress={() => router.navigate('/settings/enter-code')}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  sky: { flexGrow: 3 },
  settings: { alignItems: 'flex-end', paddingHorizontal: SCREEN_PADDING, paddingTop: 8 },
  envelopeArea: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -16,
    paddingBottom: 8,
  },
  envelope: { borderRadius: 10, boxShadow: '0 20px 40px #00000066', transform: [{ rotate: '-3deg' }] },
  address: { position: 'absolute', left: 0, right: 0, bottom: '9%', color: CARD_PALETTES.cranberry.shade },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 28,
    paddingVertical: 12,
  },
  buttons: { gap: 4, marginHorizontal: SCREEN_PADDING, marginTop: 4 },
}));
