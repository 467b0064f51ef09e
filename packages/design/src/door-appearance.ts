import type { CardColor, Scene } from '@advent/domain/options';
import type { DoorStyle } from '@advent/domain/schemas/door';
import { getCyclicItem } from './cyclic-item';
import { SCENE_THEMES, type PatternName } from './scenes';

// 7 colors against 6 patterns, so that no two doors have the same combination.
const MIXED_COLOR_CYCLE: readonly CardColor[] = [
  'cranberry',
  'midnight',
  'cream',
  'pine',
  'blush',
  'gold',
  'pine',
];

/** A door's own color overrides the calendar's. */
export function getDoorColor(
  cardColor: CardColor | 'mixed',
  doorIndex: number,
  doorStyle?: DoorStyle,
): CardColor {
  if (doorStyle?.color) return doorStyle.color;
  return cardColor === 'mixed' ? getCyclicItem(MIXED_COLOR_CYCLE, doorIndex) : cardColor;
}

export function getDoorPattern(scene: Scene, doorIndex: number): PatternName {
  return getCyclicItem(SCENE_THEMES[scene].patterns, doorIndex);
}
