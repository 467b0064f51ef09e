import { CARD_PALETTES } from '@advent/design/tokens';
import type { CardColor } from '@advent/domain/options';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHEEN_COLORS, SHEEN_POSITIONS } from './foil';

export function FoilSwatch({ color, size }: { color: CardColor; size: number }): ReactElement {
  const { base, shade } = CARD_PALETTES[color];
  return (
    <View style={[styles.swatch, { width: size, height: size, backgroundColor: base, borderColor: shade }]}>
      <LinearGradient
        colors={SHEEN_COLORS}
        locations={SHEEN_POSITIONS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ swatch: { borderWidth: 1, borderRadius: '50%', overflow: 'hidden' } });
