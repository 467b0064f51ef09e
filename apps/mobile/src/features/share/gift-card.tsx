import { SCENE_THEMES } from '@advent/design/scenes';
import { CARD_PALETTES, MATERIAL_COLORS } from '@advent/design/tokens';
import type { Scene } from '@advent/domain/options';
import { countCodePoints } from '@advent/domain/text';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { NightSky } from '../../components/night-sky';
import { SceneArtwork } from '../../components/scene-artwork';
import { Text } from '../../components/text';

// Sizes are in points for a card of this width, and scale with `width`.
export const GIFT_CARD_WIDTH = 302;
const QR_CODE_SIZE = 150;
// Scanners need a blank margin of four modules around the code.
const QUIET_ZONE_SIZE = 20;
const MAX_SHORT_NAME_LENGTH = 14;

interface GiftCardProps {
  recipientName: string;
  scene: Scene;
  url: string;
  width: number;
  ref: Ref<View>;
}

/** Exported as an image, so its text ignores the system font size. */
export function GiftCard({ recipientName, scene, url, width, ref }: GiftCardProps): ReactElement {
  const scale = width / GIFT_CARD_WIDTH;
  const nameFontSize = (countCodePoints(recipientName) > MAX_SHORT_NAME_LENGTH ? 24 : 36) * scale;
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={`Gift card for ${recipientName}, with the link as a QR code`}
      style={{ width }}
    >
      <NightSky scene={scene} style={styles.card}>
        <Text
          variant="script"
          isCentered
          allowFontScaling={false}
          style={[styles.name, { fontSize: nameFontSize, lineHeight: nameFontSize * 1.25 }]}
        >
          For {recipientName}
        </Text>
        <View style={[styles.codePanel, { padding: QUIET_ZONE_SIZE * scale }]}>
          <QRCode
            value={url}
            size={QR_CODE_SIZE * scale}
            color={CARD_PALETTES.cream.text}
            backgroundColor={MATERIAL_COLORS.paper}
          />
        </View>
        <Text variant="eyebrow" isCentered allowFontScaling={false} style={styles.instruction}>
          Scan to unwrap
        </Text>
        <SceneArtwork scene={scene} groundColor={SCENE_THEMES[scene].groundColor} />
      </NightSky>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 24 },
  name: { color: CARD_PALETTES.midnight.text, paddingHorizontal: 20, paddingTop: 16, paddingBottom: 10 },
  codePanel: { alignSelf: 'center', borderRadius: 16, backgroundColor: MATERIAL_COLORS.paper },
  instruction: { color: MATERIAL_COLORS.lamplight, fontSize: 10, marginTop: 10, marginBottom: -4 },
});
