import type { Media } from '@advent/domain/schemas/media';
import { ImageOff } from 'lucide-preact';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { getImageUrl } from '../../api/media-url';
import { openOverlay, useRouteSegments } from '../../navigation/route';
import { Lightbox } from './lightbox';
import styles from './photo.module.css';

export const MAX_STRIP_ASPECT_RATIO = 0.5;

interface PhotoProps {
  media: Media;
  alt: string;
}

export function getAspectRatio(media: Media): number {
  return (media.width ?? 1) / (media.height ?? 1);
}

/** An image at its own aspect ratio, with a placeholder, a retry and tap to enlarge. */
export function Photo({ media, alt }: PhotoProps): VNode {
  const [hasFailed, setHasFailed] = useState(false);
  const segment = `image-${media.id}`;
  const isEnlarged = useRouteSegments().includes(segment);
  const frameStyle = {
    aspectRatio: getAspectRatio(media),
    // A drawing is transparent, so a placeholder would stay visible behind it.
    background:
      media.kind === 'image'
        ? `url("${getImageUrl(media, 'thumbnail')}") 0 / 100% 100% ${media.placeholderColor ?? ''}`
        : '',
  };

  if (hasFailed) {
    return (
      <button
        class={styles.failure}
        style={{ aspectRatio: frameStyle.aspectRatio }}
        onClick={() => setHasFailed(false)}
      >
        <ImageOff size={28} strokeWidth={1.5} />
        The picture didn’t load.
        <b>Try again</b>
      </button>
    );
  }
  return (
    <>
      <button class={styles.frame} style={frameStyle} onClick={() => openOverlay(segment)}>
        <span class="visually-hidden">Enlarge: </span>
        <img src={getImageUrl(media, 'medium')} alt={alt} onError={() => setHasFailed(true)} />
      </button>
      {isEnlarged && <Lightbox media={media} alt={alt} aspectRatio={frameStyle.aspectRatio} />}
    </>
  );
}
