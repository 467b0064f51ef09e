import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Sticker from 'lucide-react-native/icons/sticker';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/banner';
import { PermissionBanner } from '../../../components/permission-banner';
import { Button } from '../../../components/button';
import { IconButton } from '../../../components/icon-button';
import { getPendingComposition } from '../../../store/door-draft';
import { useAppState } from '../../../store/hooks';
import type { DoorContext } from '../door-props';
import { selectDraft } from '../use-door-draft';
import type { PhotoImport } from './use-photo-import';

const DENIAL_NOTICES = {
  library: {
    icon: ImageOff,
    title: 'Photo access is off.',
    message: 'Allow it in Settings to choose a photo, or take a new one with the camera.',
  },
  camera: {
    icon: CameraOff,
    title: 'Camera access is off.',
    message: 'Allow it in Settings to take a photo, or choose one you already have.',
  },
};

interface PhotoControlsProps {
  door: DoorContext;
  photoImport: PhotoImport;
  mediaIds: string[];
  onChange: (fields: { mediaIds: string[] }) => void;
}

export function PhotoControls({ door, photoImport, mediaIds, onChange }: PhotoControlsProps): ReactElement {
  const { busySource, deniedSource, hasFailed, importPhoto, clearDenial } = photoImport;
  const hasPhoto = mediaIds.length > 0;
  const hasPendingComposition = useAppState((state) =>
    Boolean(getPendingComposition(selectDraft(state, door))),
  );

  function openPhotoBooth(): void {
    // The Photo Booth writes to the stored draft, which a door with only a prompt does not have yet.
    onChange({ mediaIds });
    router.navigate(`/calendars/${door.calendarId}/doors/${door.doorIndex}/photo-booth`);
  }

  return (
    <View style={styles.controls}>
      {deniedSource && <PermissionBanner {...DENIAL_NOTICES[deniedSource]} onOpenSettings={clearDenial} />}
      {hasPendingComposition && (
        <Banner
          icon={Sticker}
          title="Your Photo Booth edits are waiting."
          message="Finish them to put them behind this door."
        />
      )}
      {hasFailed && (
        <Banner
          icon={ImageOff}
          tone="danger"
          title="We couldn’t add that photo."
          message="Try again, or choose another one."
        />
      )}
      <View style={styles.row}>
        <Button
          label={hasPhoto ? 'Change photo' : 'Choose photo'}
          icon={Images}
          variant="secondary"
          isCompact
          isBusy={busySource === 'library'}
          isDisabled={busySource === 'camera' || deniedSource === 'library'}
          onPress={() => void importPhoto('library')}
          style={styles.button}
        />
        <Button
          label="Camera"
          accessibilityLabel="Take a photo with the camera"
          icon={Camera}
          variant="secondary"
          isCompact
          isBusy={busySource === 'camera'}
          isDisabled={busySource === 'library' || deniedSource === 'camera'}
          onPress={() => void importPhoto('camera')}
          style={styles.button}
        />
      </View>
      <View style={styles.row}>
        <Button
          label={hasPendingComposition ? 'Continue in Photo Booth' : 'Open in Photo Booth'}
          icon={Sticker}
          variant="secondary"
          isCompact
          isDisabled={busySource !== null}
          onPress={openPhotoBooth}
          style={styles.button}
        />
        {hasPhoto && (
          <IconButton
            icon={Trash2}
            accessibilityLabel="Remove photo"
            onPress={() => onChange({ mediaIds: [] })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
