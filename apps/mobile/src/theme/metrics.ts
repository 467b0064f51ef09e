export const SCREEN_PADDING = 20;
export const MIN_TOUCH_SIZE = 44;
export const RADII = { field: 16, card: 22 } as const;
export const DISABLED_OPACITY = 0.45;
