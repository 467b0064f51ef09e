import { CARD_PALETTES, MATERIAL_COLORS } from '@advent/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoorPattern } from '../../../components/door-pattern';
import type { PreviewProps } from '../door-props';
import { PREVIEW_SHADOW, PreviewStage } from './preview-stage';
import { PreviewText } from './preview-text';

const DOTS_PATTERN_INDEX = 2;

export function QuestionPreview({ door, draft }: PreviewProps<'question'>): ReactElement {
  return (
    <PreviewStage scene={door.settings.scene} accessibilityLabel="Preview of the question">
      <View style={[styles.card, styles.backCard]}>
        <DoorPattern color="blush" patternIndex={DOTS_PATTERN_INDEX} />
      </View>
      <View style={[styles.card, styles.frontCard]}>
        <PreviewText
          text="?"
          font="display"
          fontSize={44}
          lineCount={1}
          color={CARD_PALETTES.cranberry.base}
        />
        <PreviewText
          text={draft.text}
          placeholder="What would you love to know?"
          font="display"
          fontSize={21}
          lineCount={4}
          capacity={64}
          style={styles.question}
        />
      </View>
    </PreviewStage>
  );
}

const styles = StyleSheet.create({
  card: { width: 250, height: 194, borderRadius: 18 },
  backCard: { position: 'absolute', overflow: 'hidden', transform: [{ rotate: '5deg' }] },
  frontCard: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingBottom: 12,
    backgroundColor: MATERIAL_COLORS.paper,
    boxShadow: PREVIEW_SHADOW,
  },
  question: { textAlign: 'center' },
});
