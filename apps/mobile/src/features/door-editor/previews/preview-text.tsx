import { MATERIAL_COLORS } from '@advent/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { FONTS } from '../../../theme/fonts';

const LINE_HEIGHT_RATIO = 1.2;
const MIN_FONT_SCALE = 0.6;

interface PreviewTextProps {
  text: string;
  /** Shown dimmed while `text` is blank. */
  placeholder?: string;
  font: keyof typeof FONTS;
  fontSize: number;
  lineCount: number;
  /** The number of characters that fit at `fontSize`. Longer text shrinks, then is ellipsized. */
  capacity?: number;
  color?: string;
  style?: StyleProp<TextStyle>;
}

/** Text printed on an object. It ignores the system font scale, because the fields show the same text. */
export function PreviewText(props: PreviewTextProps): ReactElement {
  const { placeholder = '', font, lineCount, capacity = Infinity, color = MATERIAL_COLORS.ink } = props;
  const text = props.text.trim();
  const isBlank = text === '';
  const displayedText = isBlank ? placeholder : text;
  // The area that text covers grows with the square of its font size.
  const scale = Math.max(MIN_FONT_SCALE, Math.min(1, Math.sqrt(capacity / displayedText.length)));
  const fontSize = props.fontSize * scale;

  return (
    <Text
      allowFontScaling={false}
      numberOfLines={Math.floor(lineCount / scale)}
      style={[
        { color, fontFamily: FONTS[font], fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO },
        font === 'script' && styles.script,
        isBlank && styles.placeholder,
        props.style,
      ]}
    >
      {displayedText}
    </Text>
  );
}

export function PreviewEyebrow({ text, color }: { text: string; color: string }): ReactElement {
  return (
    <PreviewText text={text} font="bold" fontSize={10} lineCount={1} color={color} style={styles.eyebrow} />
  );
}

const styles = StyleSheet.create({
  // Caveat's glyphs lean beyond their advance width and would be clipped.
  script: { paddingHorizontal: 4 },
  placeholder: { opacity: 0.7 },
  eyebrow: { letterSpacing: 1.4, textTransform: 'uppercase' },
});
