import { type Composition, EMPTY_COMPOSITION } from '../../src/store/composition';

export function createPhoto(id: string, aspectRatio = 1.2): Composition['photos'][number] {
  return { id, aspectRatio, focus: { x: 0.5, y: 0.5 } };
}

/** A heart, 200 units wide, on the first photo. */
export const HEART = { id: 'heart', artworkIndex: 0, center: { x: 300, y: 250 }, size: 200, rotation: 0 };

/** A strip of two photos, 600 by 1068 units. */
export function createComposition(fields: Partial<Composition> = {}): Composition {
  return {
    ...EMPTY_COMPOSITION,
    layout: 'strip',
    photos: [createPhoto('red'), createPhoto('blue')],
    ...fields,
  };
}
