import type { CardColor } from '@advent/domain/options';

export const CARD_COLOR_LABELS: Record<CardColor, string> = {
  cranberry: 'Cranberry',
  pine: 'Pine',
  midnight: 'Midnight',
  gold: 'Gold',
  blush: 'Blush',
  cream: 'Cream',
};
