import { MAX_VOICE_SECONDS } from '@advent/domain/limits';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { PermissionBanner } from '../../../components/permission-banner';
import type { RecordingOutcome } from './use-voice-recording';

export function RecordingNotice({ outcome }: { outcome: RecordingOutcome }): ReactElement {
  switch (outcome) {
    case 'denied':
      return (
        <PermissionBanner
          icon={MicOff}
          title="Microphone access is off."
          message="A voice note needs the microphone. Allow it in Settings, then tap record again."
        />
      );
    case 'failed':
      return (
        <Banner
          icon={MicOff}
          tone="danger"
          title="We couldn’t record that."
          message="If a call or another app is using the microphone, finish there and try again."
        />
      );
    case 'too-short':
      return (
        <Banner
          icon={Timer}
          title="That was too short to keep."
          message="Tap once to start, and again when you’ve finished."
        />
      );
    case 'interrupted':
      return (
        <Banner
          icon={PhoneIncoming}
          title="The recording was interrupted."
          message="We saved everything you said until then."
        />
      );
    case 'limit-reached':
      return (
        <Banner
          icon={Timer}
          tone="success"
          title={`That’s the full ${MAX_VOICE_SECONDS} seconds.`}
          message="We stopped there and saved it."
        />
      );
  }
}
