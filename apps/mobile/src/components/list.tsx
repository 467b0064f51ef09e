import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { useTheme } from '../theme/use-theme';
import { Card } from './card';
import { Text } from './text';
import { Touchable } from './touchable';

/** A card with a separator between its children. */
export function List({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.rows}>
        {Children.map(children, (child) => child && <View style={styles.separator}>{child}</View>)}
      </View>
    </Card>
  );
}

interface ListRowProps {
  label: string;
  value?: string;
  detail?: string;
  icon?: LucideIcon;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'menuitem';
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { label, value, detail, icon: Icon, trailing, onPress, role = 'button', isDisabled } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const enabledColor = props.isDestructive ? 'danger' : 'text';
  const color = isDisabled ? 'textMuted' : enabledColor;
  const hasChevron = onPress && role === 'button' && !isDisabled && !props.isDestructive;

  const content = (
    <>
      {Icon && <Icon size={20} color={colors[color]} />}
      <View style={[styles.labels, !onPress && !value && styles.controlLabels]}>
        <Text color={color}>{label}</Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="bodyStrong" color={color} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (hasChevron && <ChevronRight size={20} color={colors.textMuted} style={styles.chevron} />)}
    </>
  );

  if (!onPress) return <View style={[styles.row, !value && styles.controlRow]}>{content}</View>;
  return (
    <Touchable
      role={role}
      accessibilityLabel={value ? `${label}, ${value}` : label}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  // The card clips the first row's separator.
  rows: { marginTop: -1 },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  labels: { flex: 1, gap: 2 },
  // With large text, a wide control such as a date picker moves below its label.
  controlRow: { flexWrap: 'wrap', alignContent: 'center' },
  controlLabels: { minWidth: '33%' },
  value: { maxWidth: '55%', textAlign: 'right' },
  chevron: { marginLeft: -8, marginRight: -4 },
}));
