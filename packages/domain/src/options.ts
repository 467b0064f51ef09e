export const CALENDAR_LENGTHS = [24, 30] as const;
export type CalendarLength = (typeof CALENDAR_LENGTHS)[number];

export const CALENDAR_STYLES = ['grid', 'film', 'tree'] as const;
export type CalendarStyle = (typeof CALENDAR_STYLES)[number];

export const SCENES = ['winter', 'celebration', 'summer'] as const;
export type Scene = (typeof SCENES)[number];

export const TEMPLATE_NAMES = ['partner', 'friend', 'family', 'long-distance', 'blank'] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];

export const CARD_COLORS = ['cranberry', 'pine', 'midnight', 'gold', 'blush', 'cream'] as const;
export type CardColor = (typeof CARD_COLORS)[number];

export const DOOR_SHAPES = ['bauble', 'pouch', 'gift'] as const;
export type DoorShape = (typeof DOOR_SHAPES)[number];

export const MEDIA_KINDS = ['image', 'drawing', 'audio'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** Maximum width in pixels of each resized variant, requested with `?size=`. */
export const IMAGE_VARIANT_WIDTHS = { thumbnail: 320, medium: 1080 } as const;
export type ImageSize = keyof typeof IMAGE_VARIANT_WIDTHS;

export const REACTION_EMOJIS = ['❤️', '🥹', '😂', '😍', '🎄', '🎉', '🤗'] as const;
export type ReactionEmoji = (typeof REACTION_EMOJIS)[number];

export const PRODUCTS = ['send', 'keep'] as const;
export type Product = (typeof PRODUCTS)[number];
