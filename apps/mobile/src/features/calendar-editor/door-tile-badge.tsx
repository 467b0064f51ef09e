import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/text';
import type { DoorSummary, SyncState } from '../../store/selectors';
import { createStyles } from '../../theme/create-styles';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/use-theme';

interface DoorTileBadgeProps {
  door: DoorSummary;
  syncState: SyncState;
}

/** Overlays the most urgent state of a door on its tile. */
export function DoorTileBadge({ door, syncState }: DoorTileBadgeProps): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();

  function renderStrip(text: string, isError: boolean): ReactElement {
    return (
      <View style={[styles.strip, isError && styles.errorStrip]}>
        <Text
          variant="label"
          color={isError ? 'background' : 'text'}
          isCentered
          maxFontSizeMultiplier={1.2}
          style={styles.stripText}
        >
          {text}
        </Text>
      </View>
    );
  }

  if (syncState.status === 'needs-upload') return renderStrip('Needs upload', true);
  if (syncState.status === 'failed') return renderStrip('Not saved', true);
  if (syncState.status === 'uploading') return renderStrip(`${Math.round(syncState.progress * 100)}%`, false);
  if (door.status === 'incomplete' || syncState.status === 'unfinished')
    return renderStrip('Unfinished', false);
  if (syncState.status === 'synced' && !door.isOpened) return null;

  const Icon = door.isOpened ? Check : CloudUpload;
  return (
    <View style={styles.badge}>
      <Icon size={13} strokeWidth={2.6} color={colors.background} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: 26,
    justifyContent: 'center',
    paddingVertical: 2,
    borderBottomLeftRadius: RADII.field,
    borderBottomRightRadius: RADII.field,
    backgroundColor: colors.notice,
  },
  errorStrip: { backgroundColor: colors.danger },
  stripText: { fontSize: 11, lineHeight: 13 },
  badge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
