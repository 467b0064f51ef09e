import { getCyclicItem } from '@advent/design/cyclic-item';
import type { CardColor } from '@advent/domain/options';
import { Check } from 'lucide-preact';
import type { VNode } from 'preact';
import { useCalendar } from '../../state/page-context';
import { DoorButton } from '../door-button';
import { useDoorTiles, type DoorTile } from '../door-tiles';
import styles from './tree-layout.module.css';
import { computeTreeSlots, type TreeSlot } from './tree-slots';

/** Pine disappears against foliage and cream against snow, so they appear there only by the creator's choice. */
function getContrastingColor({ color, door }: DoorTile, slot: TreeSlot): CardColor {
  const isOnGround = slot.defaultShape === 'gift';
  const lacksContrast = color === 'pine' || (color === 'cream' && isOnGround);
  return lacksContrast ? getCyclicItem<CardColor>(['gold', 'cranberry'], door.index) : color;
}

function TreeDoor({ tile, slot }: { tile: DoorTile; slot: TreeSlot }): VNode {
  const { door } = tile;
  const color = tile.isColorChosen ? tile.color : getContrastingColor(tile, slot);
  return (
    <DoorButton
      tile={{ ...tile, color }}
      class={styles.door}
      style={{ '--x': slot.x, '--y': slot.y, '--scale': slot.scale }}
    >
      <span class={styles.ornament} data-shape={door.doorStyle?.shape ?? slot.defaultShape}>
        <span class={`display ${styles.index}`}>{door.index}</span>
      </span>
      {tile.isHighlighted && <span class={styles.prompt}>open me</span>}
      {tile.status === 'opened' && !tile.motion && <Check class={styles.check} strokeWidth={3.5} />}
    </DoorButton>
  );
}

export function TreeLayout(): VNode {
  const { length, layoutSeed, cover } = useCalendar();
  const slots = computeTreeSlots(length, layoutSeed);
  return (
    <div class={styles.container}>
      <div class={styles.tree} data-length={length} data-has-cover={cover !== null}>
        {useDoorTiles().map((tile, index) => (
          <TreeDoor key={tile.door.index} tile={tile} slot={getCyclicItem(slots, index)} />
        ))}
      </div>
    </div>
  );
}
