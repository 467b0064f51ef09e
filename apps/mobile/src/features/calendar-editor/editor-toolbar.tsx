import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import type { CalendarProps } from '../../components/calendar-route';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useConnection } from '../../store/hooks';
import { FONTS } from '../../theme/fonts';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/use-theme';

interface ToolbarButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon: LucideIcon;
  href: string;
  isDisabled?: boolean;
}

function ToolbarButton({
  label,
  accessibilityLabel = label,
  icon: Icon,
  href,
  isDisabled,
}: ToolbarButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => {
        router.navigate(href);
      }}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon size={23} color={colors.text} />
      <Text maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

function getDisabledReason(
  { status, filledDoorCount }: CalendarProps['calendar'],
  isOffline: boolean,
): string | null {
  if (status !== 'draft') return isOffline ? 'Preview needs a connection.' : null;
  if (isOffline) return 'Preview and Send need a connection.';
  return filledDoorCount === 0 ? 'Fill at least one door to send.' : null;
}

export function EditorToolbar({ calendar }: CalendarProps): ReactElement {
  const isOffline = useConnection() === 'offline';
  const isDraft = calendar.status === 'draft';
  const disabledReason = getDisabledReason(calendar, isOffline);
  const basePath = `/calendars/${calendar.id}`;

  return (
    <>
      {disabledReason && (
        <Text variant="caption" color="textMuted" isCentered>
          {disabledReason}
        </Text>
      )}
      <View role="toolbar" style={styles.toolbar}>
        <ToolbarButton label="Schedule" icon={CalendarClock} href={`${basePath}/schedule`} />
        <ToolbarButton
          label="Secret"
          accessibilityLabel="Secret question"
          icon={calendar.secret ? LockKeyhole : LockKeyholeOpen}
          href={`${basePath}/secret`}
        />
        <ToolbarButton label="Preview" icon={Eye} href={`${basePath}/preview`} isDisabled={isOffline} />
        <Button
          label={isDraft ? 'Send' : 'Share'}
          icon={isDraft ? Send : Share}
          isDisabled={isDraft && disabledReason !== null}
          style={styles.send}
          onPress={() => {
            router.navigate(`${basePath}/send`);
          }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // With large text, Send wraps onto a row of its own.
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 8, marginLeft: -8 },
  button: {
    flexGrow: 2,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 2,
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { fontFamily: FONTS.semiBold, fontSize: 12.5, lineHeight: 16 },
  send: { flexGrow: 1, marginLeft: 8 },
});
