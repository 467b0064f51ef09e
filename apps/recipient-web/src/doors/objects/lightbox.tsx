import type { Media } from '@advent/domain/schemas/media';
import type { VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { getImageUrl } from '../../api/media-url';
import { CloseButton, useModalDialog } from '../../components/overlay';
import styles from './lightbox.module.css';

interface LightboxProps {
  media: Media;
  alt: string;
  aspectRatio: number;
}

/** The full-size image. A panorama or a photo-booth strip scrolls instead of shrinking to a sliver. */
export function Lightbox({ media, alt, aspectRatio }: LightboxProps): VNode {
  const dialogRef = useModalDialog();
  const imageRef = useRef<HTMLImageElement>(null);
  useLayoutEffect(() => imageRef.current?.scrollIntoView({ block: 'nearest', inline: 'center' }), []);

  return (
    <dialog ref={dialogRef} class={styles.lightbox} aria-label="Enlarged picture">
      <div class={styles.close}>
        <CloseButton />
      </div>
      <div class={styles.viewport} tabIndex={0} role="group" aria-label="Picture">
        <img
          ref={imageRef}
          src={media.url}
          alt={alt}
          style={{ '--aspect-ratio': aspectRatio, backgroundImage: `url("${getImageUrl(media, 'medium')}")` }}
        />
      </div>
    </dialog>
  );
}
