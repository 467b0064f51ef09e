import {
  Group,
  Paragraph,
  Skia,
  type SkParagraph,
  type SkTypeface,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { CARD_MARGIN, CARD_WIDTH } from '../model/card-layout';

const FONT_FAMILY = 'Caption';
const FONT_SIZE = 84;
const MAX_CAPTION_WIDTH = CARD_WIDTH - 2 * CARD_MARGIN - 24;
/** Wide enough for the longest caption on one line, which is then scaled to fit. */
const LAYOUT_WIDTH = 10_000;
/** Matches text whose first letter is in the Hebrew or Arabic blocks. */
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08FF]/u;

/** Unlike Skia's `Text`, a paragraph shapes its text and uses system fonts for emoji and other scripts. */
function buildParagraph(text: string, color: string, typeface: SkTypeface): SkParagraph {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, FONT_FAMILY);
  const textDirection = RIGHT_TO_LEFT_PATTERN.test(text) ? TextDirection.RTL : TextDirection.LTR;
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center, textDirection }, fontProvider)
    .pushStyle({ color: Skia.Color(color), fontFamilies: [FONT_FAMILY], fontSize: FONT_SIZE })
    .addText(text)
    .build();
  paragraph.layout(LAYOUT_WIDTH);
  return paragraph;
}

interface CaptionNodeProps {
  text: string;
  color: string;
  typeface: SkTypeface;
  centerY: number;
}

export function CaptionNode({ text, color, typeface, centerY }: CaptionNodeProps): ReactElement {
  const paragraph = useMemo(() => buildParagraph(text, color, typeface), [text, color, typeface]);
  const scale = Math.min(1, MAX_CAPTION_WIDTH / paragraph.getLongestLine());
  return (
    <Group transform={[{ translateX: CARD_WIDTH / 2 }, { translateY: centerY }, { scale }]}>
      <Paragraph
        paragraph={paragraph}
        x={-LAYOUT_WIDTH / 2}
        y={-paragraph.getHeight() / 2}
        width={LAYOUT_WIDTH}
      />
    </Group>
  );
}
