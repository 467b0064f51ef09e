import type { Album } from '@advent/domain/album';
import { render } from 'preact';
import { AlbumContext } from '../pages/album-context';
import { DoorPage } from '../pages/door-page';
import { fitTextForPrint } from '../pages/fit-text';
import styles from './print-album.module.css';

/** The layouts' CSS backgrounds, which have no load event of their own. */
const ARTWORK_PROPERTIES = ['--artwork-cassette', '--artwork-reel', '--artwork-street-map'];

function requestArtwork(property: string): HTMLImageElement {
  const image = new Image();
  const cssUrl = getComputedStyle(document.documentElement).getPropertyValue(property);
  image.src = cssUrl.slice('url('.length, -')'.length);
  return image;
}

function waitForImage(image: HTMLImageElement): Promise<unknown> {
  // decode() would hold every photo's pixels in memory, and the PDF embeds the JPEG files as they are.
  return new Promise((resolve, reject) => {
    if (image.complete && image.naturalWidth > 0) resolve(image);
    image.addEventListener('load', resolve);
    image.addEventListener('error', () => reject(new Error(`image failed to load: ${image.src}`)));
  });
}

/** Resolves when every page is laid out and all its fonts and images have loaded. */
export async function renderPrintAlbum(album: Album, container: HTMLElement): Promise<void> {
  document.title = album.title;
  render(
    <AlbumContext.Provider value={{ album, isPrint: true }}>
      {album.pages.map((page) => (
        <div key={page.doorIndex} class={styles.sheet}>
          <DoorPage page={page} />
        </div>
      ))}
    </AlbumContext.Provider>,
    container,
  );
  // Layout starts the font requests that `fonts.ready` then waits for.
  container.getBoundingClientRect();
  const images = [...document.images, ...ARTWORK_PROPERTIES.map(requestArtwork)];
  await Promise.all([document.fonts.ready, ...images.map(waitForImage)]);
  container.querySelectorAll<HTMLElement>('[data-page-body]').forEach(fitTextForPrint);
}
