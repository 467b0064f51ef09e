import { STICKERS } from '@advent/design/stickers/catalog';
import { memo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Touchable } from '../../../components/touchable';
import { useServices } from '../../../services/use-services';
import { createStyles } from '../../../theme/create-styles';
import { RADII } from '../../../theme/metrics';
import { addSticker } from '../model/edits';
import type { EditComposition } from '../model/use-composition-history';
import { StickerPicture } from './sticker-picture';
import { TOOL_ROW_STYLE } from './tool-row';

interface StickerToolProps {
  onEdit: EditComposition;
  onSelect: (id: string) => void;
}

export const StickerTool = memo(function StickerTool({ onEdit, onSelect }: StickerToolProps): ReactElement {
  const styles = useStyles();
  const { createId } = useServices();
  return (
    <FlatList
      horizontal
      data={STICKERS}
      keyExtractor={(sticker) => sticker.label}
      showsHorizontalScrollIndicator={false}
      style={styles.tray}
      contentContainerStyle={TOOL_ROW_STYLE}
      renderItem={({ item: sticker, index: artworkIndex }) => (
        <Touchable
          accessibilityLabel={`Add sticker: ${sticker.label}`}
          haptic="impact"
          style={styles.tile}
          onPress={() => {
            const id = createId();
            onEdit((composition) => addSticker(composition, id, artworkIndex));
            onSelect(id);
          }}
        >
          <StickerPicture sticker={sticker} size={60} />
        </Touchable>
      )}
    />
  );
});

const useStyles = createStyles((colors) => ({
  tray: { flexGrow: 0 },
  tile: { padding: 6, marginLeft: 4, borderRadius: RADII.field, backgroundColor: colors.surfaceVariant },
}));
