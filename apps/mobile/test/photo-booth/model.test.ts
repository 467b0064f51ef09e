import { computeCardLayout } from '../../src/features/photo-booth/model/card-layout';
import {
  addPhotos,
  addSticker,
  removePhoto,
  reorderPhoto,
  setLayout,
} from '../../src/features/photo-booth/model/edits';
import { findHitTarget } from '../../src/features/photo-booth/model/hit-test';
import {
  computeCornerChange,
  movePhoto,
  transformSticker,
} from '../../src/features/photo-booth/model/transforms';
import { createComposition, createPhoto, HEART } from './test-composition';

describe('photos', () => {
  test('a second photo switches the single frame to a strip', () => {
    const single = createComposition({ layout: 'single', photos: [createPhoto('red')] });

    expect(addPhotos(single, [createPhoto('blue')]).layout).toBe('strip');
  });

  test('a strip holds at most four photos', () => {
    const { photos } = addPhotos(
      createComposition(),
      ['c', 'd', 'e'].map((id) => createPhoto(id)),
    );

    expect(photos.map(({ id }) => id)).toEqual(['red', 'blue', 'c', 'd']);
  });

  test('reordering exchanges a photo with its neighbor', () => {
    const { photos } = reorderPhoto(createComposition(), 'blue', -1);

    expect(photos.map(({ id }) => id)).toEqual(['blue', 'red']);
  });

  test('the single frame shows the first photo after its own is removed', () => {
    const composition = removePhoto(createComposition({ layout: 'single', singlePhotoId: 'blue' }), 'blue');

    expect(computeCardLayout(composition).cells.map(({ photo }) => photo.id)).toEqual(['red']);
  });

  test.each([
    { shape: 'panoramic', aspectRatio: 5, expectedHeight: 341 },
    { shape: 'square', aspectRatio: 1, expectedHeight: 512 },
    { shape: 'very tall', aspectRatio: 0.3, expectedHeight: 683 },
  ])(
    'the single frame gives a $shape photo a height of $expectedHeight',
    ({ aspectRatio, expectedHeight }) => {
      const composition = createComposition({ layout: 'single', photos: [createPhoto('red', aspectRatio)] });

      expect(computeCardLayout(composition).cells[0]?.bounds.height).toBe(expectedHeight);
    },
  );

  test('a portrait photo moves only vertically, and only to its edge', () => {
    const composition = createComposition({ photos: [createPhoto('red', 0.75)] });

    expect(movePhoto(composition, 'red', { x: 900, y: 900 }).photos[0]?.focus).toEqual({ x: 0.5, y: 0 });
  });
});

describe('stickers', () => {
  const composition = createComposition({ stickers: [HEART] });

  test('consecutive stickers start at different positions', () => {
    const [first, second] = addSticker(addSticker(createComposition(), 'a', 0), 'b', 0).stickers;

    expect(first?.center).not.toEqual(second?.center);
  });

  test('a sticker cannot be moved off the card', () => {
    const { stickers } = transformSticker(composition, 'heart', { offset: { x: -900, y: 9000 } });

    expect(stickers[0]?.center).toEqual({ x: 0, y: 1068 });
  });

  test.each([
    { scale: 0.01, expectedSize: 80 },
    { scale: 100, expectedSize: 600 },
  ])('scaling by $scale stops at a size of $expectedSize', ({ scale, expectedSize }) => {
    expect(transformSticker(composition, 'heart', { scale }).stickers[0]?.size).toBe(expectedSize);
  });

  test('a sticker at the end of a strip stays on the card in the single frame', () => {
    const strip = createComposition({ stickers: [{ ...HEART, center: { x: 300, y: 1068 } }] });

    expect(setLayout(strip, 'single').stickers[0]?.center.y).toBeCloseTo(615);
  });

  test('moving the handle to the bottom left at twice the distance doubles and turns the sticker', () => {
    expect(computeCornerChange(HEART, { x: 100, y: 450 })).toEqual({
      scale: expect.closeTo(2) as number,
      rotation: expect.closeTo(Math.PI / 2) as number,
    });
  });
});

describe('findHitTarget', () => {
  const composition = createComposition({
    stickers: [HEART, { ...HEART, id: 'top', center: { x: 200, y: 250 } }],
  });

  test.each([
    {
      name: 'the upper of two stickers',
      point: { x: 250, y: 250 },
      expected: { kind: 'sticker', id: 'top' },
    },
    {
      name: "the selected sticker's handle",
      point: { x: 410, y: 360 },
      expected: { kind: 'handle', id: 'heart' },
    },
    { name: 'a photo', point: { x: 300, y: 700 }, expected: { kind: 'photo', id: 'blue' } },
    { name: 'nothing on the footer', point: { x: 300, y: 1000 }, expected: null },
  ])('finds $name', ({ point, expected }) => {
    expect(findHitTarget(composition, 'heart', point, 60)).toEqual(expected);
  });
});
