import type { ReactElement } from 'react';
import { ActivityIndicator, Keyboard, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { createStyles } from '../../../theme/create-styles';
import { useTheme } from '../../../theme/use-theme';
import { RecordingDial } from './recording-dial';
import type { VoiceRecording } from './use-voice-recording';
import { Waveform } from './waveform';

const DIAL_SIZE = 204;
// The compact dial leaves room for the record button on a short phone.
const COMPACT_DIAL_SIZE = 120;
const SHORT_WINDOW_HEIGHT = 720;

const PHASE_CAPTIONS: Record<VoiceRecording['phase'], string> = {
  idle: 'Tap to record',
  starting: 'Getting ready…',
  recording: 'Tap to stop',
  saving: 'Saving…',
};

export function RecorderPanel({ recording }: { recording: VoiceRecording }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const dialSize = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? COMPACT_DIAL_SIZE : DIAL_SIZE;
  const { phase, levels } = recording;
  const isRecording = phase === 'recording';
  const isBusy = phase === 'starting' || phase === 'saving';

  function startRecording(): void {
    Keyboard.dismiss();
    void recording.startRecording();
  }

  return (
    <View style={styles.panel}>
      <RecordingDial elapsedSec={recording.durationMs / 1000} size={dialSize} />
      <View style={styles.meter}>
        <Waveform levels={levels} highlightedCount={levels.length} />
      </View>
      <Touchable
        accessibilityLabel={isRecording ? 'Stop recording' : 'Start recording'}
        aria-busy={isBusy}
        disabled={isBusy}
        haptic="impact"
        onPress={isRecording ? recording.stopRecording : startRecording}
        style={styles.button}
      >
        {isBusy ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <View style={isRecording ? styles.stopSymbol : styles.recordSymbol} />
        )}
      </Touchable>
      <Text variant="caption" color="textMuted">
        {PHASE_CAPTIONS[phase]}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { alignItems: 'center', gap: 8, paddingTop: 4 },
  meter: { alignSelf: 'stretch', flexDirection: 'row', marginVertical: 6, paddingHorizontal: 20 },
  button: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 42,
    borderWidth: 4,
    borderColor: colors.text,
  },
  recordSymbol: { width: 66, height: 66, borderRadius: 33, backgroundColor: colors.primary },
  stopSymbol: { width: 32, height: 32, borderRadius: 8, backgroundColor: colors.primary },
}));
