import type { ComponentChildren, CSSProperties, VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { formatCompactDuration } from '../format/duration';
import { useRemainingMs } from '../state/server-clock';
import styles from './door-button.module.css';
import { DoorOpenerContext } from './door-opener';
import type { DoorTile } from './door-tiles';

const SPARK_COUNT = 10;

interface DoorButtonProps {
  tile: DoorTile;
  class: string | undefined;
  style?: CSSProperties;
  children: ComponentChildren;
}

export function getDoorSelector(doorIndex: number): string {
  return `[data-door-index="${doorIndex}"]`;
}

function CountdownBadge({ unlockAt }: { unlockAt: string }): VNode {
  return <span class={styles.badge}>{formatCompactDuration(useRemainingMs(unlockAt))}</span>;
}

function LightBurst(): VNode {
  return (
    <span class={styles.burst}>
      {Array.from({ length: SPARK_COUNT }, (_, index) => (
        <span
          key={index}
          style={{ rotate: `${index / SPARK_COUNT}turn`, '--distance': index % 2 ? '58px' : '88px' }}
        />
      ))}
    </span>
  );
}

/** The behavior and state attributes that the doors of all layouts share. */
export function DoorButton({ tile, class: className = '', style, children }: DoorButtonProps): VNode {
  const { activateDoor } = useContext(DoorOpenerContext);
  const { door, status, motion } = tile;
  return (
    <button
      class={`${styles.door} ${className}`}
      style={style}
      aria-label={tile.label}
      data-door-index={door.index}
      data-glowing={tile.isGlowing}
      data-open={status === 'opened' || motion === 'opening'}
      data-motion={motion}
      data-highlighted={tile.isHighlighted}
      data-card-color={tile.color}
      onClick={() => activateDoor(door)}
    >
      {children}
      {motion === 'opening' && <LightBurst />}
      {tile.hasCountdown && <CountdownBadge unlockAt={door.unlockAt} />}
      {tile.dateText && <span class={styles.badge}>{tile.dateText}</span>}
    </button>
  );
}
