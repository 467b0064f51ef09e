import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import type { CalendarProps } from '../../components/calendar-route';
import { FieldGroup } from '../../components/field-group';
import { MediaImage } from '../../components/media-image';
import { PhotoAccessBanner } from '../../components/photo-access-banner';
import { Text } from '../../components/text';
import { useServices } from '../../services/use-services';
import { useActions } from '../../store/hooks';
import { RADII } from '../../theme/metrics';

export function CoverField({ calendar: { id, coverMediaId } }: CalendarProps): ReactElement {
  const { photoPicker } = useServices();
  const { addMedia, setCover } = useActions();
  const pick = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const result = await photoPicker.pickPhotos(1);
      const uri = result.status === 'picked' ? result.rawUris[0] : undefined;
      if (uri) setCover(id, await addMedia(id, { kind: 'image', uri }));
      return result.status;
    },
  });

  return (
    <FieldGroup label="Cover photo">
      {coverMediaId ? (
        <MediaImage
          calendarId={id}
          mediaId={coverMediaId}
          size="medium"
          accessibilityLabel="Your cover photo"
          style={styles.photo}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          Show a photo of your own at the top, in place of the illustration.
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={ImagePlus}
          label={coverMediaId ? 'Change' : 'Choose a photo'}
          isBusy={pick.isPending}
          style={styles.button}
          onPress={() => {
            pick.mutate();
          }}
        />
        {coverMediaId && (
          <Button
            variant="destructive"
            label="Remove"
            style={styles.button}
            onPress={() => {
              setCover(id, null);
            }}
          />
        )}
      </View>
      {pick.data === 'denied' && <PhotoAccessBanner />}
      {pick.isError && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message="We couldn’t read that photo. Please choose another."
        />
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 2, borderRadius: RADII.field },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
