import { Star } from 'lucide-preact';
import type { VNode } from 'preact';
import { useCalendar } from '../../state/page-context';
import { DoorButton } from '../door-button';
import { DoorThumbnail } from '../door-thumbnail';
import { useDoorTiles, type DoorTile } from '../door-tiles';
import styles from './grid-layout.module.css';
import { computeGridOrder, getGridDoorSize, type GridDoorSize } from './grid-order';

interface GridDoorProps {
  tile: DoorTile;
  position: number;
  size: GridDoorSize;
}

function GridDoor({ tile, position, size }: GridDoorProps): VNode {
  const { door } = tile;
  const isArched = size === 'single' && position % 3 === 1;
  return (
    <DoorButton
      tile={tile}
      class={`${styles.door} ${styles[isArched ? 'arched' : size]}`}
      style={{ order: position }}
    >
      <span class={styles.interior}>
        <DoorThumbnail tile={tile} />
      </span>
      <span class={`patterned ${styles.flap}`} data-pattern={tile.pattern}>
        {size === 'large' && <Star class={styles.star} fill="currentColor" />}
        <span class={`display ${styles.index}`}>{door.index}</span>
        {tile.isHighlighted && <span class={styles.prompt}>open me</span>}
      </span>
    </DoorButton>
  );
}

/** The DOM is in door order for keyboards and screen readers; CSS `order` shuffles the positions. */
export function GridLayout(): VNode {
  const { length, layoutSeed } = useCalendar();
  const order = computeGridOrder(length, layoutSeed);
  return (
    <div class={styles.container}>
      <div class={styles.grid} data-length={length}>
        {useDoorTiles().map((tile) => (
          <GridDoor
            key={tile.door.index}
            tile={tile}
            position={order.indexOf(tile.door.index)}
            size={getGridDoorSize(length, tile.door.index)}
          />
        ))}
      </div>
    </div>
  );
}
