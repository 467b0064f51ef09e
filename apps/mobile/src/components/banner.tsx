import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { FONTS } from '../theme/fonts';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { useTheme } from '../theme/use-theme';
import type { ButtonAction } from './button';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  tone?: 'notice' | 'danger' | 'success';
  action?: ButtonAction;
}

export function Banner({ icon: Icon, title, message, tone = 'notice', action }: BannerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const accentColor = tone === 'notice' ? 'onNotice' : tone;
  const textColor = tone === 'notice' ? 'onNotice' : 'text';
  useAnnouncement(title ?? message);

  return (
    <View style={[styles.banner, styles[tone]]}>
      <Icon size={20} color={colors[accentColor]} />
      <View style={styles.content}>
        <Text
          role={tone === 'danger' ? 'alert' : undefined}

          color={textColor}
          style={styles.text}
        >
          {title ? (
            <Text color={textColor} style={[styles.text, styles.strongText]}>{`${title} `}</Text>
          ) : null}
          {message}
        </Text>
        {action && (
          <Touchable accessibilityLabel={action.label} onPress={action.onPress} style={styles.action}>
            <Text color={accentColor} style={[styles.text, styles.strongText, styles.actionText]}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.field,
  },
  notice: { backgroundColor: colors.notice },
  danger: { backgroundColor: `${colors.danger}1A` },
  success: { backgroundColor: `${colors.success}1A` },
  content: { flex: 1 },
  text: { fontSize: 14.5, lineHeight: 20 },
  strongText: { fontFamily: FONTS.bold },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginTop: -4, marginBottom: -12 },
  actionText: { textDecorationLine: 'underline' },
}));
