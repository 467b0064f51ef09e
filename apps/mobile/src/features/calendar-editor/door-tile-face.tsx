import { CARD_PALETTES, MATERIAL_COLORS } from '@advent/design/tokens';
import type { CardColor } from '@advent/domain/options';
import { formatPlainDate } from '@advent/domain/plain-date';
import { LinearGradient } from 'expo-linear-gradient';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOOR_TYPE_DETAILS } from '../../components/door-types';
import { MediaImage } from '../../components/media-image';
import { Text } from '../../components/text';
import type { DoorSummary } from '../../store/selectors';
import { FONTS } from '../../theme/fonts';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/use-theme';

const PHOTO_SCRIM_COLORS = ['#00000080', '#00000014', '#00000099'] as const;
const MAX_FONT_SCALE = 1.5;

interface DoorTileFaceProps {
  calendarId: string;
  door: DoorSummary;
  date: string;
  color: CardColor;
}

export function DoorTileFace({ calendarId, door, date, color }: DoorTileFaceProps): ReactElement {
  const { colors } = useTheme();
  const palette = CARD_PALETTES[color];
  const isFilled = door.status === 'filled';
  const photoMediaId = isFilled && door.type === 'photo' ? door.mediaId : null;
  const filledTextColor = photoMediaId ? MATERIAL_COLORS.paper : palette.text;
  const emptyTextColor = door.status === 'incomplete' ? colors.primary : colors.textMuted;
  const textColor = isFilled ? filledTextColor : emptyTextColor;
  const Icon = door.type && door.status !== 'empty' ? DOOR_TYPE_DETAILS[door.type].icon : Plus;

  return (
    <View style={[styles.face, isFilled && { backgroundColor: palette.base }]}>
      {photoMediaId ? (
        <>
          <MediaImage
            calendarId={calendarId}
            mediaId={photoMediaId}
            size="thumbnail"
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient colors={PHOTO_SCRIM_COLORS} style={StyleSheet.absoluteFill} />
        </>
      ) : (
        <View
          style={[
            styles.outline,
            isFilled
              ? [styles.filledOutline, { borderColor: palette.shade }]
              : [styles.emptyOutline, { borderColor: textColor }],
          ]}
        />
      )}
      <View style={styles.topRow}>
        <Text variant="heading" maxFontSizeMultiplier={1.2} style={{ color: textColor }}>
          {door.index}
        </Text>
        {!photoMediaId && <Icon size={17} color={textColor} />}
      </View>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={1}
        style={[styles.date, { color: textColor }]}
      >
        {formatPlainDate(date, 'D MMM')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 77,
    justifyContent: 'space-between',
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
  outline: { position: 'absolute', inset: 0, borderRadius: RADII.field, borderWidth: 1 },
  filledOutline: { borderBottomWidth: 3 },
  emptyOutline: { borderWidth: 1.5, borderStyle: 'dashed', opacity: 0.7 },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  date: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 18 },
});
