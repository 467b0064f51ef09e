import { getCyclicItem } from '@advent/design/cyclic-item';
import type { CardColor } from '@advent/domain/options';
import type { VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { getAspectRatio } from '../../doors/objects/photo';
import { AlbumContext, type LayoutProps } from './album-context';
import { Figure, PatternFill, Picture } from './figure';
import styles from './picture-layouts.module.css';
import { Dateline, PageFrame } from './page-frame';
import { Passage } from './passage';
import { selectPhotoVariant } from './photo-variant';

/** An odd count, so that the even pages pass through every color. */
const BACKDROP_COLORS: CardColor[] = ['cranberry', 'pine', 'blush', 'midnight', 'gold'];
const PICTURE_FITS = {
  bleed: 'cover',
  column: 'contain',
  mounted: 'mounted',
  panorama: 'contain',
  strip: 'mounted',
} as const;

export function PhotoLayout({ page, content }: LayoutProps<'photo'>): VNode {
  const pageNumber = useContext(AlbumContext).album.pages.indexOf(page) + 1;
  const { media } = page;
  const aspectRatio = media ? getAspectRatio(media) : 1;
  const variant = selectPhotoVariant(aspectRatio, content.text, pageNumber);
  const color = content.doorStyle?.color ?? getCyclicItem(BACKDROP_COLORS, pageNumber);
  const dateline = <Dateline page={page} label={variant === 'strip' ? 'Photo booth' : 'A photo'} />;
  const figure = (
    <Figure class={styles.figure} style={{ '--aspect-ratio': aspectRatio }}>
      {variant !== 'bleed' && <PatternFill page={page} color={color} />}
      {media && <Picture media={media} alt="A photo for you" fit={PICTURE_FITS[variant]} />}
    </Figure>
  );
  const caption = content.text && (
    <div class={styles.caption}>
      <Passage text={content.text} typeface={pageNumber % 2 === 0 ? 'script' : 'book'} />
    </div>
  );

  if (variant === 'strip') {
    return (
      <PageFrame page={page} color={color}>
        <div class={styles.strip} data-mirrored={pageNumber % 2 === 0}>
          {figure}
          <div class={styles.stripText}>
            {dateline}
            {caption}
          </div>
        </div>
      </PageFrame>
    );
  }
  return (
    <PageFrame page={page} color={color} class={styles[variant]}>
      {variant === 'mounted' && dateline}
      {figure}
      {variant !== 'mounted' && dateline}
      {caption}
    </PageFrame>
  );
}
