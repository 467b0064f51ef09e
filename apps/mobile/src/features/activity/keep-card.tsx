import { CARD_PALETTES } from '@advent/design/tokens';
import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useServices } from '../../services/use-services';
import { RADII } from '../../theme/metrics';
import { formatInstantDay } from './date-text';

const FOIL_COLORS = ['#F3D083', '#DBA642'] as const;
const INK_COLOR = CARD_PALETTES.gold.text;

function getKeepText({ keptByCreator, purgeAt }: CreatorCalendar, timeZone: string): string {
  if (keptByCreator) return 'It stays until you delete it.';
  return purgeAt
    ? `Otherwise it’s deleted on ${formatInstantDay(purgeAt, timeZone)}.`
    : 'Make it yours for good.';
}

export function KeepCard({ calendar }: { calendar: CreatorCalendar }): ReactElement {
  const detail = getKeepText(calendar, useServices().clock.getTimeZone());
  const title = calendar.keptByCreator ? 'Kept forever' : 'Keep forever';
  const Icon = calendar.keptByCreator ? InfinityIcon : ChevronRight;
  const card = (
    <LinearGradient colors={FOIL_COLORS} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      <View style={styles.labels}>
        <Text variant="heading" style={styles.text}>
          {title}
        </Text>
        <Text variant="caption" style={styles.text}>
          {detail}
        </Text>
      </View>
      <Icon size={22} color={INK_COLOR} />
    </LinearGradient>
  );

  if (calendar.keptByCreator) return card;
  return (
    <Touchable
      accessibilityLabel={`${title}. ${detail}`}
      haptic="impact"
      onPress={() => router.navigate(`/calendars/${calendar.id}/keep`)}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 16,
    borderRadius: RADII.card,
  },
  labels: { flex: 1 },
  text: { color: INK_COLOR },
});
