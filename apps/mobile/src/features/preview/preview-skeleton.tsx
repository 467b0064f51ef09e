import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/skeleton';
import { Text } from '../../components/text';
import { useCalendarSyncState, useConnection } from '../../store/hooks';
import { createStyles } from '../../theme/create-styles';
import { RADII, SCREEN_PADDING } from '../../theme/metrics';

const ROW_COUNT = 4;
const COLUMN_COUNT = 4;

/** Covers the WebView until its page has loaded. */
export function PreviewSkeleton({ calendarId }: { calendarId: string }): ReactElement {
  const styles = useStyles();
  const syncState = useCalendarSyncState(calendarId);
  const waitingText =
    useConnection() === 'slow' ? 'The connection is slow. Still trying…' : 'Getting it ready…';
  return (
    <View style={[StyleSheet.absoluteFill, styles.skeleton]}>
      <Text color="textMuted" isCentered aria-live="polite">
        {syncState.status === 'uploading'
          ? `Uploading first… ${Math.round(syncState.progress * 100)}%`
          : waitingText}
      </Text>
      <Skeleton height={160} borderRadius={RADII.card} />
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: COLUMN_COUNT }, (_column, columnIndex) => (
            <Skeleton key={columnIndex} width="23%" height={80} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  skeleton: {
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
}));
