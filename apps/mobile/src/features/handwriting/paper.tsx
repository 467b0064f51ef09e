import { MATERIAL_COLORS } from '@advent/design/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { PAPER_SIZE } from './ink';

const RULE_COUNT = 5;

interface PaperProps extends Pick<ViewProps, 'onLayout'> {
  children: ReactNode;
}

/** The rules guide the writing and are not exported. */
export function Paper({ children, onLayout }: PaperProps): ReactElement {
  return (
    <View testID="paper" style={styles.paper} onLayout={onLayout}>
      {Array.from({ length: RULE_COUNT }, (_, index) => (
        <View key={index} style={styles.rule} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    aspectRatio: PAPER_SIZE.width / PAPER_SIZE.height,
    justifyContent: 'space-evenly',
    borderRadius: 6,
    backgroundColor: MATERIAL_COLORS.paper,
    boxShadow: '0 0 0 1px #2A211C14, 0 4px 0 -1px #EFE3C9, 0 8px 18px #2A211C2E',
  },
  rule: { height: 1, marginHorizontal: 20, top: 16, backgroundColor: '#E8DDC9' },
});
