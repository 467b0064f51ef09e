import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { useTheme } from '../theme/use-theme';
import { Button, type ButtonAction } from './button';
import { Text } from './text';

interface MessageStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ButtonAction;
}

/** An empty or failed state, centered in the available space. */
export function MessageState({ icon: Icon, title, message, action }: MessageStateProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.arch}>
        <View style={styles.archOutline}>
          <Icon size={32} strokeWidth={1.6} color={colors.primary} />
        </View>
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 24,
  },
  arch: {
    width: 80,
    height: 96,
    marginBottom: 12,
    padding: 5,
    borderRadius: 14,
    borderTopLeftRadius: 40,
    borderTopRightRadius: 40,
    backgroundColor: colors.surfaceVariant,
  },
  archOutline: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 6,
    borderWidth: 1,
    borderColor: `${colors.primary}55`,
    borderRadius: 10,
    borderTopLeftRadius: 35,
    borderTopRightRadius: 35,
  },
  action: { marginTop: 12 },
}));
