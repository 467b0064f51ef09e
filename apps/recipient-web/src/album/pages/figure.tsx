import { drawPatternTile, PATTERN_TILE_SIZE } from '@advent/design/artwork/patterns';
import { repeatMarkup, wrapSvg } from '@advent/design/artwork/svg';
import { getDoorPattern } from '@advent/design/door-appearance';
import type { PatternName } from '@advent/design/scenes';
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

const PATTERN_COLUMN_COUNT = 10;
const PATTERN_ROW_COUNT = 14;

/** Repeats the tile inside one image, because a repeating background prints as a blurred bitmap. */
function createPatternUrl(pattern: PatternName, color: CardColor): string {
  const tile = drawPatternTile(pattern, CARD_PALETTES[color].accent);
  const row = repeatMarkup(
    PATTERN_COLUMN_COUNT,
    (index) => `<use href="#tile" x="${index * PATTERN_TILE_SIZE}"/>`,
  );
  const rows = repeatMarkup(
    PATTERN_ROW_COUNT,
    (index) => `<use href="#row" y="${index * PATTERN_TILE_SIZE}"/>`,
  );
  const svg = wrapSvg(
    `0 0 ${PATTERN_COLUMN_COUNT * PATTERN_TILE_SIZE} ${PATTERN_ROW_COUNT * PATTERN_TILE_SIZE}`,
    `<defs><g id="tile">${tile}</g><g id="row">${row}</g></defs>${rows}`,
  );
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Wrapping paper that fills its parent. */
export function PatternFill({ page, color }: { page: AlbumPage; color: CardColor }): VNode {
  const pattern = getDoorPattern(useContext(AlbumContext).album.scene, page.doorIndex);
  return (
    <div class={styles.pattern}>
      <img src={createPatternUrl(pattern, color)} alt="" />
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
