import { getCyclicItem } from '@advent/design/cyclic-item';
import { Check } from 'lucide-preact';
import type { VNode } from 'preact';
import { useCalendar } from '../../state/page-context';
import { DoorButton } from '../door-button';
import { useDoorTiles, type DoorTile } from '../door-tiles';
import styles from './tree-layout.module.css';
import { computeTreeSlots, type TreeSlot } from './tree-slots';

function TreeDoor({ tile, slot }: { tile: DoorTile; slot: TreeSlot }): VNode {
  const { cardColor } = useCalendar();
  const { door } = tile;
  // Pine disappears against the foliage, so it hangs there only when the creator chose it.
  const isPineByDefault = tile.color === 'pine' && cardColor === 'mixed' && !door.doorStyle?.color;
  const color =
    isPineByDefault && slot.defaultShape !== 'gift'
      ? getCyclicItem(['gold', 'cranberry'] as const, door.index)
      : tile.color;
  return (
    <DoorButton
      tile={{ ...tile, color }}
      class={styles.door}
      style={{ '--x': slot.x, '--y': slot.y, '--scale': slot.scale }}
    >
      <span class={styles.ornament} data-shape={door.doorStyle?.shape ?? slot.defaultShape}>
        <span class={`display ${styles.index}`}>{door.index}</span>
      </span>
      {tile.status === 'opened' && !tile.motion && <Check class={styles.check} strokeWidth={3.5} />}
    </DoorButton>
  );
}

export function TreeLayout(): VNode {
  const { length, layoutSeed } = useCalendar();
  const slots = computeTreeSlots(length, layoutSeed);
  return (
    <div class={styles.container}>
      <div class={styles.tree} data-length={length}>
        {useDoorTiles().map((tile, index) => (
          <TreeDoor key={tile.door.index} tile={tile} slot={getCyclicItem(slots, index)} />
        ))}
      </div>
    </div>
  );
}
