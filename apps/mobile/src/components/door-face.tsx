import { CARD_PALETTES } from '@advent/design/tokens';
import type { CardColor, Scene } from '@advent/domain/options';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { DoorPattern } from './door-pattern';
import { Text } from './text';

const CORNER_RADIUS = 12;
const OUTLINE_INSET = 4;

interface DoorFaceProps {
  doorIndex: number;
  color: CardColor;
  width: number;
  height: number;
  scene?: Scene;
  isArched?: boolean;
}

function getCornerRadii(topRadius: number, inset: number): ViewStyle {
  return {
    borderRadius: CORNER_RADIUS - inset,
    borderTopLeftRadius: topRadius - inset,
    borderTopRightRadius: topRadius - inset,
  };
}

/** A closed door as the recipient sees it. */
export function DoorFace({ doorIndex, color, width, height, scene, isArched }: DoorFaceProps): ReactElement {
  const textColor = CARD_PALETTES[color].text;
  const topRadius = isArched ? width / 2 : CORNER_RADIUS;
  const fontSize = Math.round(width * 0.4);
  return (
    <View aria-hidden style={[styles.face, { width, height }, getCornerRadii(topRadius, 0)]}>
      <DoorPattern color={color} patternIndex={doorIndex} scene={scene} />
      <View style={[styles.outline, { borderColor: textColor }, getCornerRadii(topRadius, OUTLINE_INSET)]} />
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ color: textColor, fontSize, lineHeight: fontSize * 1.25 }}
      >
        {doorIndex}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  outline: { position: 'absolute', inset: OUTLINE_INSET, borderWidth: 1, opacity: 0.4 },
});
