import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { Composition } from '../../../store/composition';
import { removePhoto, removeSticker, reorderPhoto } from '../model/edits';
import { movePhoto, transformSticker } from '../model/transforms';

// Everything that a gesture can do is also an action, for people who cannot drag or pinch.

const MOVE_STEP = 40;
const SCALE_STEP = 1.2;
const ROTATION_STEP = Math.PI / 12;

const MOVES = [
  { direction: 'up', icon: ArrowUp, offset: { x: 0, y: -MOVE_STEP } },
  { direction: 'down', icon: ArrowDown, offset: { x: 0, y: MOVE_STEP } },
  { direction: 'left', icon: ArrowLeft, offset: { x: -MOVE_STEP, y: 0 } },
  { direction: 'right', icon: ArrowRight, offset: { x: MOVE_STEP, y: 0 } },
];

const STICKER_ADJUSTMENTS = [
  { label: 'Make sticker bigger', icon: Plus, change: { scale: SCALE_STEP } },
  { label: 'Make sticker smaller', icon: Minus, change: { scale: 1 / SCALE_STEP } },
  { label: 'Turn sticker right', icon: RotateCw, change: { rotation: ROTATION_STEP } },
  { label: 'Turn sticker left', icon: RotateCcw, change: { rotation: -ROTATION_STEP } },
];

const PHOTO_REORDERINGS = [
  { label: 'Show photo earlier', icon: ChevronsUp, step: -1 },
  { label: 'Show photo later', icon: ChevronsDown, step: 1 },
] as const;

export interface SelectionAction {
  label: string;
  icon: LucideIcon;
  update: (composition: Composition) => Composition;
}

interface SelectionActions {
  moveActions: SelectionAction[];
  otherActions: SelectionAction[];
}

export function getStickerActions(id: string): SelectionActions {
  const adjustActions = STICKER_ADJUSTMENTS.map<SelectionAction>(({ label, icon, change }) => ({
    label,
    icon,
    update: (composition) => transformSticker(composition, id, change),
  }));
  return {
    moveActions: MOVES.map(({ direction, icon, offset }) => ({
      label: `Move sticker ${direction}`,
      icon,
      update: (composition) => transformSticker(composition, id, { offset }),
    })),
    otherActions: [
      ...adjustActions,
      { label: 'Remove sticker', icon: Trash, update: (composition) => removeSticker(composition, id) },
    ],
  };
}

export function getPhotoActions(id: string, isInStrip: boolean): SelectionActions {
  const reorderActions = PHOTO_REORDERINGS.map<SelectionAction>(({ label, icon, step }) => ({
    label,
    icon,
    update: (composition) => reorderPhoto(composition, id, step),
  }));
  return {
    moveActions: MOVES.map(({ direction, icon, offset }) => ({
      label: `Move photo ${direction}`,
      icon,
      update: (composition) => movePhoto(composition, id, offset),
    })),
    otherActions: [
      ...(isInStrip ? reorderActions : []),
      { label: 'Remove photo', icon: Trash, update: (composition) => removePhoto(composition, id) },
    ],
  };
}
