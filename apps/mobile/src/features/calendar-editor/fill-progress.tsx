import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/banner';
import type { CalendarProps } from '../../components/calendar-route';
import { DoorProgress } from '../../components/door-progress';
import { PhotoAccessBanner } from '../../components/photo-access-banner';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useServices } from '../../services/use-services';
import { useActions } from '../../store/hooks';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

/** The filled count, and the multi-photo pick that fills the remaining doors. */
export function FillProgress({ calendar }: CalendarProps): ReactElement {
  const { id, filledDoorCount, photoSlotCount, settings } = calendar;
  const { photoPicker } = useServices();
  const { fillWithPhotos } = useActions();
  const [progressText, setProgressText] = useState<string | null>(null);
  const fill = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const result = await photoPicker.pickPhotos(photoSlotCount);
      if (result.status !== 'picked') return { isDenied: result.status === 'denied', failedCount: 0 };
      const photoCount = result.rawUris.length;
      setProgressText('Adding photos…');
      const { failedCount } = await fillWithPhotos(id, result.rawUris, (processedCount) => {
        setProgressText(`Added ${processedCount} of ${photoCount}…`);
      });
      return { isDenied: false, failedCount };
    },
    onSettled: () => {
      setProgressText(null);
    },
  });
  const failedCount = fill.data?.failedCount ?? 0;
  const filledText =
    filledDoorCount === settings.length
      ? `All ${filledDoorCount} doors filled`
      : `${filledDoorCount} of ${settings.length} doors filled`;
  const actionLabel = filledDoorCount === 0 ? 'Fill with photos' : 'Add photos to the rest';

  return (
    <>
      <View>
        <View style={styles.row}>
          <Text variant="label">{filledText}</Text>
          {photoSlotCount > 0 && (
            <Touchable
              accessibilityLabel={actionLabel}
              aria-busy={fill.isPending}
              disabled={fill.isPending}
              onPress={() => {
                fill.mutate();
              }}
              style={styles.action}
            >
              <Text variant="label" color={progressText ? 'textMuted' : 'primary'}>
                {progressText ?? actionLabel}
              </Text>
            </Touchable>
          )}
        </View>
        <DoorProgress
          doneCount={filledDoorCount}
          totalCount={settings.length}
          accessibilityLabel="Doors filled"
        />
      </View>
      {fill.data?.isDenied && <PhotoAccessBanner />}
      {fill.isError && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message="We couldn’t open your photos. Please try again."
        />
      )}
      {failedCount > 0 && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={`We couldn’t read ${failedCount} of the photos you picked.`}
          action={{ label: 'Dismiss', onPress: fill.reset }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    marginTop: -4,
  },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
