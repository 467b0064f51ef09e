import { getDoorColor } from '@advent/design/door-appearance';
import { CARD_PALETTES } from '@advent/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DoorPattern } from '../../../components/door-pattern';
import type { PreviewProps } from '../door-props';
import { PREVIEW_EDGE_COLOR, PreviewStage } from './preview-stage';
import { PreviewEyebrow, PreviewText } from './preview-text';

const TICKET_WIDTH = 280;
const TICKET_HEIGHT = 198;
const TICKET_OUTLINE =
  'M13 0H267a13 13 0 0 1 13 13V143a9 9 0 0 0 0 18V185a13 13 0 0 1 -13 13H13a13 13 0 0 1 -13 -13V161a9 9 0 0 0 0 -18V13a13 13 0 0 1 13 -13Z';
const PERFORATION = 'M14 152H266';

export function CouponPreview({ door, draft }: PreviewProps<'coupon'>): ReactElement {
  const color = getDoorColor(door.settings.cardColor, door.doorIndex, draft.doorStyle);
  const palette = CARD_PALETTES[color];

  return (
    <PreviewStage scene={door.settings.scene} accessibilityLabel="Preview of the coupon">
      <View style={styles.ticket}>
        <Svg width={TICKET_WIDTH} height={TICKET_HEIGHT} style={StyleSheet.absoluteFill}>
          <Path d={TICKET_OUTLINE} fill={palette.base} stroke={PREVIEW_EDGE_COLOR} />
          <Path d={PERFORATION} stroke={palette.accent} strokeWidth={1.5} strokeDasharray="4 3" />
        </Svg>
        <View style={[styles.face, { borderColor: palette.accent }]}>
          <PreviewEyebrow text="Good for one" color={palette.text} />
          <PreviewText
            text={draft.title}
            placeholder="Little treat"
            font="display"
            fontSize={27}
            lineCount={2}
            capacity={28}
            color={palette.text}
            style={styles.centered}
          />
          {draft.text.trim() !== '' && (
            <PreviewText
              text={draft.text}
              font="regular"
              fontSize={12}
              lineCount={2}
              color={palette.text}
              style={styles.centered}
            />
          )}
        </View>
        <View style={styles.stub}>
          <DoorPattern color={color} />
          <PreviewEyebrow text={`No. ${String(door.doorIndex).padStart(2, '0')}`} color={palette.text} />
          <PreviewEyebrow text="Single use" color={palette.text} />
        </View>
      </View>
    </PreviewStage>
  );
}

const styles = StyleSheet.create({
  ticket: {
    width: TICKET_WIDTH,
    height: TICKET_HEIGHT,
    padding: 9,
    paddingBottom: 2,
    justifyContent: 'space-between',
  },
  face: {
    height: 134,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 8,
  },
  centered: { textAlign: 'center' },
  stub: {
    height: 42,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    overflow: 'hidden',
  },
});
