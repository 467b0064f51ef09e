import { CARD_PALETTES } from '@advent/design/tokens';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text';

const { base, shade, accent, text } = CARD_PALETTES.cranberry;

/** An illustration of a clothbound book. */
export function AlbumCover({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.cover}>
      <View style={styles.frame}>
        <Sparkles size={18} color={accent} />
        <Text variant="heading" isCentered numberOfLines={3} allowFontScaling={false} style={styles.title}>
          {title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: 116,
    height: 136,
    padding: 8,
    borderRadius: 8,
    borderLeftWidth: 10,
    borderLeftColor: shade,
    backgroundColor: base,
  },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 4,
    borderWidth: 1,
    borderColor: accent,
    borderRadius: 4,
  },
  title: { fontSize: 15, lineHeight: 18, color: text },
});
