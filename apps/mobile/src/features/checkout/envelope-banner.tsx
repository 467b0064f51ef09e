import { drawEnvelope } from '@advent/design/artwork/envelope';
import { CARD_PALETTES } from '@advent/design/tokens';
import type { CalendarSettings } from '@advent/domain/schemas/calendar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Artwork } from '../../components/artwork';
import { Text } from '../../components/text';
import { SceneBanner } from './scene-banner';

const ENVELOPE = drawEnvelope();

export function EnvelopeBanner({ settings }: { settings: CalendarSettings }): ReactElement {
  return (
    <SceneBanner scene={settings.scene}>
      <Artwork markup={ENVELOPE} width={162} height={108} />
      <Text variant="script" isCentered numberOfLines={1} allowFontScaling={false} style={styles.address}>
        for {settings.recipientName}
      </Text>
    </SceneBanner>
  );
}

const styles = StyleSheet.create({
  address: {
    position: 'absolute',
    left: 10,
    right: 10,
    bottom: 3,
    fontSize: 22,
    color: CARD_PALETTES.cranberry.shade,
  },
});
