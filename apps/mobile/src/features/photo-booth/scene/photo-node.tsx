import { FilterMode, Group, Image, MipmapMode, type SkImage } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import type { Composition } from '../../../store/composition';
import { computePhotoBounds, type PhotoCell } from '../model/card-layout';

// The screen shows a photo at about a fifth of its size, which aliases without mipmaps.
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface PhotoNodeProps {
  cell: PhotoCell;
  image: SkImage | null;
  liveComposition: SharedValue<Composition>;
}

export function PhotoNode({ cell, image, liveComposition }: PhotoNodeProps): ReactElement {
  const photoBounds = useDerivedValue(() => {
    const photo = liveComposition.get().photos.find(({ id }) => id === cell.photo.id) ?? cell.photo;
    return computePhotoBounds({ photo, bounds: cell.bounds });
  });
  return (
    <Group clip={cell.bounds}>
      <Image image={image} rect={photoBounds} fit="fill" sampling={SAMPLING} />
    </Group>
  );
}
