import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { FONTS } from '../theme/fonts';
import { useTheme, type ThemeColors } from '../theme/use-theme';

const variantStyles = StyleSheet.create({
  hero: { fontFamily: FONTS.display, fontSize: 35, lineHeight: 41, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.bold, fontSize: 13.5, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13.5, lineHeight: 18 },
  eyebrow: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.7,
    textTransform: 'uppercase',
  },
  script: { fontFamily: FONTS.script, fontSize: 27, lineHeight: 32 },
  serif: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 25 },
});
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

// Display sizes scale less than body text, as in Dynamic Type, so that a word fits on one line.
const MAX_DISPLAY_FONT_SCALE = 1.4;
const MAX_BODY_FONT_SCALE = 2;
const MIN_DISPLAY_FONT_SIZE = 22;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantStyles;
  color?: keyof ThemeColors;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isDisplaySize = variantStyles[variant].fontSize >= MIN_DISPLAY_FONT_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplaySize ? MAX_DISPLAY_FONT_SCALE : MAX_BODY_FONT_SCALE}
      style={[variantStyles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}
