import type { Media } from '@advent/domain/schemas/media';
import type { VNode } from 'preact';
import { Note, NoteCard } from './note';
import { getAspectRatio, MAX_STRIP_ASPECT_RATIO, Photo } from './photo';
import styles from './polaroid.module.css';

interface PolaroidProps {
  media: Media;
  caption: string;
}

function Tape(): VNode {
  return <span class={styles.tape} />;
}

/** A photo-booth strip has its own frame and is too narrow for a caption, which gets a separate card. */
function PhotoStrip({ media, caption }: PolaroidProps): VNode {
  return (
    <>
      <div class={`paper ${styles.strip}`} style={{ '--aspect-ratio': getAspectRatio(media) }}>
        <Photo media={media} alt="A strip of photos for you" />
        <Tape />
      </div>
      <NoteCard text={caption} />
    </>
  );
}

export function Polaroid({ media, caption }: PolaroidProps): VNode {
  const aspectRatio = getAspectRatio(media);
  if (aspectRatio <= MAX_STRIP_ASPECT_RATIO) return <PhotoStrip media={media} caption={caption} />;
  return (
    <figure class={`paper ${styles.polaroid}`} style={{ '--aspect-ratio': aspectRatio }}>
      <Photo media={media} alt="A photo for you" />
      <Tape />
      <figcaption class={styles.caption}>
        <Note text={caption} />
      </figcaption>
    </figure>
  );
}

/** A handwritten note on a sheet of writing paper. */
export function Letter({ media, transcript }: { media: Media; transcript: string }): VNode {
  return (
    <div class={styles.letter} style={{ '--aspect-ratio': getAspectRatio(media) }}>
      <div class={`paper ${styles.backSheet}`} />
      <div class={`paper ${styles.sheet}`}>
        <Photo media={media} alt={transcript || 'A handwritten note'} />
        <Tape />
      </div>
    </div>
  );
}
