import { drawPatternSheet } from '@advent/design/artwork/patterns';
import { getDoorPattern } from '@advent/design/door-appearance';
import { CARD_PALETTES } from '@advent/design/tokens';
import type { AlbumPage } from '@advent/domain/album';
import type { CardColor } from '@advent/domain/options';
import type { Media } from '@advent/domain/schemas/media';
import { ImageOff } from 'lucide-preact';
import type { ComponentChildren, CSSProperties, VNode } from 'preact';
import { useContext, useState } from 'preact/hooks';
import { getImageUrl } from '../../api/media-url';
import { getAspectRatio } from '../../doors/objects/photo';
import { AlbumContext } from './album-context';
import styles from './figure.module.css';

const PATTERN_COLUMN_COUNT = 8;
const PATTERN_ROW_COUNT = 10;

/** Wrapping paper that fills its parent. It is one image, because a repeating background prints as a bitmap. */
export function PatternFill({ page, color }: { page: AlbumPage; color: CardColor }): VNode {
  const pattern = getDoorPattern(useContext(AlbumContext).album.scene, page.doorIndex);
  const svg = drawPatternSheet(pattern, CARD_PALETTES[color].accent, PATTERN_COLUMN_COUNT, PATTERN_ROW_COUNT);
  return (
    <div class={styles.pattern}>
      <img src={`data:image/svg+xml,${encodeURIComponent(svg)}`} alt="" />
    </div>
  );
}

interface FigureProps {
  class?: string;
  style?: CSSProperties;
  children: ComponentChildren;
}

/** Takes the height that the text leaves. Its children measure it in `cqw` and `cqh`. */
export function Figure({ class: figureClass = '', style, children }: FigureProps): VNode {
  return (
    <div class={`${styles.figure} ${figureClass}`} style={style}>
      <div class={styles.stage}>{children}</div>
    </div>
  );
}

interface PictureProps {
  media: Media;
  alt: string;
  /** `cover` crops to the figure, `contain` spans its width or height, and `mounted` fits a taped print inside a margin. */
  fit: 'cover' | 'contain' | 'mounted';
}

export function Picture({ media, alt, fit }: PictureProps): VNode {
  const { isPrint } = useContext(AlbumContext);
  const [hasFailed, setHasFailed] = useState(false);
  const frameStyle = { '--aspect-ratio': getAspectRatio(media) };

  if (hasFailed) {
    return (
      <button class={styles.failure} onClick={() => setHasFailed(false)}>
        <ImageOff size={24} strokeWidth={1.5} />
        The picture didn’t load.
        <b>Try again</b>
      </button>
    );
  }
  return (
    <div class={styles.picture} data-fit={fit} data-kind={media.kind} style={frameStyle}>
      <img
        src={isPrint ? media.url : getImageUrl(media, 'medium')}
        alt={alt}
        style={{ backgroundColor: media.placeholderColor }}
        // In print the image stays, so that its failure fails the job.
        onError={() => setHasFailed(!isPrint)}
      />
    </div>
  );
}
