import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/button';
import type { FormProps } from '../door-props';
import { RecorderPanel } from '../voice/recorder-panel';
import { RecordingNotice } from '../voice/recording-notice';
import { useVoiceRecording } from '../voice/use-voice-recording';
import { VoicePlayer } from '../voice/voice-player';
import { TitleField } from './title-field';

export function VoiceForm({ door, draft, onChange }: FormProps<'voice'>): ReactElement {
  const [isRerecording, setIsRerecording] = useState(false);
  const recording = useVoiceRecording(door.calendarId, (mediaId) => {
    onChange({ mediaIds: [mediaId] });
    setIsRerecording(false);
  });
  const hasRecording = draft.mediaIds.length > 0;

  return (
    <>
      {recording.outcome && <RecordingNotice outcome={recording.outcome} />}
      {hasRecording && !isRerecording ? (
        <>
          <VoicePlayer door={door} draft={draft} />
          <Button
            label="Record again"
            icon={Mic}
            variant="secondary"
            isCompact
            onPress={() => {
              recording.clearOutcome();
              setIsRerecording(true);
            }}
          />
        </>
      ) : (
        <RecorderPanel recording={recording} />
      )}
      {isRerecording && recording.phase === 'idle' && (
        <Button
          label="Keep the recording I have"
          variant="plain"
          isCompact
          onPress={() => setIsRerecording(false)}
        />
      )}
      <TitleField
        label="Cassette label"
        placeholder="play this before bed"
        value={draft.title}
        onChangeText={(title) => onChange({ title })}
      />
    </>
  );
}
