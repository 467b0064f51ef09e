import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { createStyles } from '../../theme/create-styles';
import { FONTS } from '../../theme/fonts';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/use-theme';
import { useCopy } from './use-copy';

export function LinkField({ url }: { url: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isCopied, copyText } = useCopy();
  return (
    <Touchable
      accessibilityLabel="Copy the link"
      haptic="selection"
      onPress={() => copyText(url)}
      style={styles.field}
    >
      {isCopied ? <Check size={20} color={colors.success} /> : <Link size={20} color={colors.text} />}
      <Text testID="share-link" numberOfLines={1} style={styles.url}>
        {url}
      </Text>
      <Text color={isCopied ? 'success' : 'primary'} style={styles.action}>
        {isCopied ? 'Copied' : 'Copy'}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  url: { flex: 1 },
  action: { fontFamily: FONTS.bold },
}));
