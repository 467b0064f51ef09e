import type { VNode } from 'preact';
import { useWindowValue } from '../../state/use-window-value';
import { DoorButton } from '../door-button';
import { DoorThumbnail } from '../door-thumbnail';
import { useDoorTiles, type DoorTile } from '../door-tiles';
import styles from './film-layout.module.css';

const RESIZE_EVENT_NAMES = ['resize'];

function readFramesPerStrip(): number {
  return matchMedia('(min-width: 720px)').matches ? 6 : 3;
}

function FilmFrame({ tile }: { tile: DoorTile }): VNode {
  const { door } = tile;
  return (
    <DoorButton tile={tile} class={styles.frame} style={{ '--leak-position': `${(door.index * 37) % 100}%` }}>
      <span class={styles.print}>
        <DoorThumbnail tile={tile} />
      </span>
      <span class={`display ${styles.negative}`} data-tinted={tile.isColorChosen}>
        {door.index}
        {tile.isHighlighted && <span class={styles.prompt}>open me</span>}
      </span>
    </DoorButton>
  );
}

/** Frames are in order, as on a roll of film. */
export function FilmLayout(): VNode {
  const tiles = useDoorTiles();
  const framesPerStrip = useWindowValue(RESIZE_EVENT_NAMES, readFramesPerStrip);
  const strips = Array.from({ length: tiles.length / framesPerStrip }, (_, index) =>
    tiles.slice(index * framesPerStrip, (index + 1) * framesPerStrip),
  );
  return (
    <div class={styles.film} style={{ '--frame-count': framesPerStrip, '--strip-count': strips.length }}>
      {strips.map((stripTiles, index) => (
        <div key={index} class={styles.strip}>
          {stripTiles.map((tile) => (
            <FilmFrame key={tile.door.index} tile={tile} />
          ))}
        </div>
      ))}
    </div>
  );
}
