import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Swatch } from '../../../components/swatch';
import type { Composition } from '../../../store/composition';
import { createStyles } from '../../../theme/create-styles';
import { useTheme } from '../../../theme/use-theme';
import { CARD_MARGIN } from '../model/card-layout';
import { setLayout } from '../model/edits';
import { FRAMES, traceFrameMotifs } from '../model/frames';
import type { EditComposition } from '../model/use-composition-history';
import { TILE_RADIUS, TILE_SIZE, ToolRow } from './tool-row';

/** Side of the miniature card in a tile, in scene units. */
const SAMPLE_SIZE = 168;
const SAMPLE_PHOTO_PATH = `M${CARD_MARGIN} 24H${SAMPLE_SIZE - CARD_MARGIN}v96H${CARD_MARGIN}Z`;
const SAMPLE_PHOTO_COLOR = '#7DB4D9';

const LAYOUT_OPTIONS = [
  {
    layout: 'strip',
    label: 'Strip',
    iconPath: 'M18 7h16v38H18ZM21 10v8h10v-8ZM21 20v8h10v-8ZM21 30v8h10v-8Z',
  },
  { layout: 'single', label: 'Single', iconPath: 'M12 9h28v34H12ZM15 12v22h22V12Z' },
] as const;

interface FrameToolProps {
  composition: Composition;
  onEdit: EditComposition;
}

export function FrameTool({ composition, onEdit }: FrameToolProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ToolRow>
      <View role="radiogroup" aria-label="Layout" style={styles.group}>
        {LAYOUT_OPTIONS.map(({ layout, label, iconPath }) => (
          <Swatch
            key={layout}
            accessibilityLabel={label}
            caption={label}
            borderRadius={TILE_RADIUS}
            isSelected={layout === composition.layout}
            onPress={() => {
              onEdit((current) => setLayout(current, layout));
            }}
          >
            <Svg width={TILE_SIZE} height={TILE_SIZE}>
              <Rect width={TILE_SIZE} height={TILE_SIZE} fill={colors.surfaceVariant} />
              <Path d={iconPath} fill={colors.text} />
            </Svg>
          </Swatch>
        ))}
      </View>
      <View style={styles.divider} />
      <View role="radiogroup" aria-label="Frame" style={styles.group}>
        {FRAMES.map((frame, frameIndex) => (
          <Swatch
            key={frame.label}
            accessibilityLabel={`${frame.label} frame`}
            caption={frame.label}
            borderRadius={TILE_RADIUS / 2}
            isSelected={frameIndex === composition.frameIndex}
            onPress={() => {
              onEdit((current) => ({ ...current, frameIndex }));
            }}
          >
            <Svg width={TILE_SIZE} height={TILE_SIZE} viewBox={`0 0 ${SAMPLE_SIZE} ${SAMPLE_SIZE}`}>
              <Rect width={SAMPLE_SIZE} height={SAMPLE_SIZE} fill={frame.paperColor} />
              <Path d={traceFrameMotifs(frame, SAMPLE_SIZE, SAMPLE_SIZE)} fill={frame.motifColor} />
              <Path d={SAMPLE_PHOTO_PATH} fill={SAMPLE_PHOTO_COLOR} />
            </Svg>
            <View style={styles.outline} />
          </Swatch>
        ))}
      </View>
    </ToolRow>
  );
}

const useStyles = createStyles((colors) => ({
  group: { flexDirection: 'row', gap: 4 },
  divider: { width: 1, height: TILE_SIZE, marginHorizontal: 4, backgroundColor: colors.border },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: TILE_RADIUS / 2,
    borderColor: colors.border,
  },
}));
