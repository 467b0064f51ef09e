import { createRandom } from '@advent/design/random';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '../../../components/banner';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { useMedia } from '../../../store/hooks';
import { createStyles } from '../../../theme/create-styles';
import { useTheme } from '../../../theme/use-theme';
import type { PreviewProps } from '../door-props';
import { CassettePreview } from '../previews/cassette-preview';
import { formatDuration } from './format-duration';
import { usePlayback } from './use-playback';
import { WAVEFORM_BAR_COUNT, Waveform } from './waveform';

// Decorative: the bars show the playback position, not the recorded levels.
const BAR_LEVELS = Array.from({ length: WAVEFORM_BAR_COUNT }, createRandom(7));

export function VoicePlayer({ door, draft }: PreviewProps<'voice'>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const media = useMedia(door.calendarId, draft.mediaIds[0]);
  const uri = media?.uri ?? null;
  const durationSec = media?.durationSec ?? 0;
  const { state, positionSec, togglePlayback } = usePlayback(uri);
  const isPlaying = state === 'playing';
  const Icon = isPlaying ? Pause : Play;

  return (
    <>
      <CassettePreview door={door} draft={draft} isPlaying={isPlaying} />
      <View style={styles.controls}>
        <Touchable
          accessibilityLabel={isPlaying ? 'Pause' : `Play, ${durationSec} seconds`}
          disabled={uri === null}
          haptic="selection"
          onPress={togglePlayback}
          style={styles.button}
        >
          {uri === null ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon size={22} color={colors.onPrimary} fill={colors.onPrimary} />
          )}
        </Touchable>
        <Waveform levels={BAR_LEVELS} highlightedCount={(WAVEFORM_BAR_COUNT * positionSec) / durationSec} />
        <Text variant="caption" color="textMuted" style={styles.time}>
          {formatDuration(positionSec > 0 ? positionSec : durationSec)}
        </Text>
      </View>
      {state === 'failed' && (
        <Banner
          icon={VolumeX}
          tone="danger"
          title="This recording won’t play."
          message="Try again, or record a new one."
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  button: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: colors.primary,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
