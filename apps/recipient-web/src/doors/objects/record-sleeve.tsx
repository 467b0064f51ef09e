import type { CardColor } from '@advent/domain/options';
import type { DoorContentOf } from '@advent/domain/schemas/door';
import type { VNode } from 'preact';
import { Headline } from './note';
import styles from './record-sleeve.module.css';

export function RecordSleeve({ song, color }: { song: DoorContentOf<'song'>; color: CardColor }): VNode {
  return (
    <div class={styles.record}>
      <div class={styles.disc} />
      <div class={`patterned ${styles.sleeve}`} data-card-color={color} data-pattern="stars">
        <Headline text={song.title} />
        {song.artist && <p dir="auto">{song.artist}</p>}
      </div>
    </div>
  );
}
