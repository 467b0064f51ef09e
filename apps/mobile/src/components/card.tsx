import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { RADII } from '../theme/metrics';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    boxShadow: '0 6px 18px #2A211C0D',
  },
  padded: { padding: 16, gap: 12 },
}));
