import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';

interface DoorProgressProps {
  doneCount: number;
  totalCount: number;
  accessibilityLabel: string;
}

export function DoorProgress({ doneCount, totalCount, accessibilityLabel }: DoorProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      style={styles.track}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < doneCount && styles.doneSegment]} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 7, borderRadius: 4, backgroundColor: colors.border },
  doneSegment: { backgroundColor: colors.primary },
}));
