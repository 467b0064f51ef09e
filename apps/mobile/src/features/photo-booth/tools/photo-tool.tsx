import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Swatch } from '../../../components/swatch';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { type Composition, MAX_PHOTO_COUNT } from '../../../store/composition';
import { createStyles } from '../../../theme/create-styles';
import { useTheme } from '../../../theme/use-theme';
import { setSinglePhoto } from '../model/edits';
import type { EditComposition } from '../model/use-composition-history';
import type { SceneAssets } from '../scene/booth-scene';
import { TILE_RADIUS, TILE_SIZE, ToolRow } from './tool-row';

export type PhotoOrigin = 'library' | 'camera';

const ORIGIN_OPTIONS: { origin: PhotoOrigin; label: string; caption: string; icon: LucideIcon }[] = [
  { origin: 'library', label: 'Add from library', caption: 'Library', icon: ImagePlus },
  { origin: 'camera', label: 'Add from camera', caption: 'Camera', icon: Camera },
];

export interface PhotoToolProps {
  composition: Composition;
  assets: SceneAssets;
  selectedId: string | null;
  onSelect: (id: string | null) => void;
  onEdit: EditComposition;
  onAddPhotos: (origin: PhotoOrigin) => void;
}

export function PhotoTool(props: PhotoToolProps): ReactElement {
  const { composition, assets, selectedId, onSelect, onEdit, onAddPhotos } = props;
  const styles = useStyles();
  const { colors } = useTheme();

  function selectPhoto(id: string): void {
    if (composition.layout === 'single' && composition.photos.length > 1) {
      onEdit((current) => setSinglePhoto(current, id));
    }
    onSelect(id);
  }

  return (
    <ToolRow>
      {composition.photos.map(({ id }, index) => (
        <Swatch
          key={id}
          accessibilityLabel={`Photo ${index + 1}`}
          caption={String(index + 1)}
          borderRadius={TILE_RADIUS}
          isSelected={id === selectedId}
          onPress={() => {
            selectPhoto(id);
          }}
        >
          <Image source={assets.photoSources[id]?.uri} cachePolicy="memory" style={styles.thumbnail} />
        </Swatch>
      ))}
      {composition.photos.length < MAX_PHOTO_COUNT &&
        ORIGIN_OPTIONS.map(({ origin, label, caption, icon: Icon }) => (
          <Touchable
            key={origin}
            accessibilityLabel={label}
            onPress={() => {
              onAddPhotos(origin);
            }}
          >
            <View style={[styles.thumbnail, styles.addTile]}>
              <Icon size={22} color={colors.primary} />
            </View>
            <Text variant="label" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
              {caption}
            </Text>
          </Touchable>
        ))}
    </ToolRow>
  );
}

const useStyles = createStyles((colors) => ({
  thumbnail: { width: TILE_SIZE, height: TILE_SIZE },
  addTile: {
    margin: 4.5,
    marginBottom: 8.5,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TILE_RADIUS,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
