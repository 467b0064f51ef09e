import { drawStreetMap } from '@advent/design/artwork/street-map';
import { CARD_PALETTES, MATERIAL_COLORS } from '@advent/design/tokens';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../../components/artwork';
import type { PreviewProps } from '../door-props';
import { formatEventDateTime } from '../invite/event-date';
import { PREVIEW_SHADOW, PreviewStage } from './preview-stage';
import { PreviewEyebrow, PreviewText } from './preview-text';

const STREET_MAP = drawStreetMap();

export function InvitePreview({ door, draft }: PreviewProps<'invite'>): ReactElement {
  return (
    <PreviewStage scene={door.settings.scene} accessibilityLabel="Preview of the invite" height={290}>
      <View style={styles.card}>
        <Artwork markup={STREET_MAP} height={96} preserveAspectRatio="xMidYMin slice" />
        <View style={styles.details}>
          <PreviewEyebrow text="You’re invited" color={CARD_PALETTES.cranberry.base} />
          <PreviewText
            text={draft.placeName}
            placeholder="Somewhere lovely"
            font="display"
            fontSize={20}
            lineCount={2}
            capacity={40}
          />
          <View style={styles.dateRow}>
            <Calendar size={14} color={MATERIAL_COLORS.ink} />
            <PreviewText
              text={formatEventDateTime(draft.eventDateTime)}
              font="regular"
              fontSize={12.5}
              lineCount={1}
            />
          </View>
          {draft.text.trim() !== '' && (
            <PreviewText text={draft.text} font="script" fontSize={18} lineCount={2} capacity={66} />
          )}
        </View>
      </View>
    </PreviewStage>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 264,
    borderRadius: 14,
    overflow: 'hidden',
    backgroundColor: MATERIAL_COLORS.paper,
    boxShadow: PREVIEW_SHADOW,
  },
  details: { gap: 5, paddingHorizontal: 16, paddingVertical: 14 },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: 7 },
});
