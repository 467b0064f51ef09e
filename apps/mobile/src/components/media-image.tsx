import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useMedia } from '../store/hooks';
import { useTheme } from '../theme/use-theme';

interface MediaImageProps extends Pick<ImageProps, 'accessibilityLabel' | 'contentFit' | 'style'> {
  calendarId: string;
  mediaId: string;
  size: 'thumbnail' | 'medium';
}

/** Shows a plain placeholder until media from another phone has been downloaded. */
export function MediaImage({ calendarId, mediaId, size, style, ...props }: MediaImageProps): ReactElement {
  const { colors } = useTheme();
  const media = useMedia(calendarId, mediaId);
  const uri = size === 'thumbnail' ? media?.thumbnailUri : media?.uri;
  return (
    <Image
      source={uri ? { uri } : null}
      recyclingKey={mediaId}
      // The file is already local, so a disk cache would only duplicate private photos.
      cachePolicy="memory"
      accessible={Boolean(props.accessibilityLabel)}
      style={[!uri && { backgroundColor: colors.surfaceVariant }, style]}
      {...props}
    />
  );
}
