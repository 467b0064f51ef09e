import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Segmented } from '../../../components/segmented';
import { createStyles } from '../../../theme/create-styles';
import { SCREEN_PADDING } from '../../../theme/metrics';
import { CaptionTool } from './caption-tool';
import { FrameTool } from './frame-tool';
import { PhotoTool, type PhotoToolProps } from './photo-tool';
import { StickerTool } from './sticker-tool';

const PANEL_PADDING = 14;

const TOOL_OPTIONS = [
  { value: 'photos', label: 'Photos' },
  { value: 'frame', label: 'Frame' },
  { value: 'stickers', label: 'Stickers' },
  { value: 'caption', label: 'Caption' },
] as const;

interface ToolPanelProps extends PhotoToolProps {
  exportButton: ReactNode;
}

/** Shrinks to the caption field while the keyboard is open, so that the card stays in view. */
export function ToolPanel({ exportButton, ...props }: ToolPanelProps): ReactElement {
  const { composition, onEdit, onSelect } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [tool, setTool] = useState<(typeof TOOL_OPTIONS)[number]['value']>('photos');
  const isTyping = tool === 'caption' && isKeyboardVisible;

  return (
    <View style={[styles.panel, { paddingBottom: PANEL_PADDING + (isTyping ? 0 : insets.bottom) }]}>
      {!isTyping && (
        <View style={styles.paddedRow}>
          <Segmented
            accessibilityLabel="Tool"
            options={TOOL_OPTIONS}
            value={tool}
            onChange={(value) => {
              setTool(value);
              onSelect(null);
            }}
          />
        </View>
      )}
      {tool === 'photos' && <PhotoTool {...props} />}
      {tool === 'frame' && <FrameTool composition={composition} onEdit={onEdit} />}
      {tool === 'stickers' && <StickerTool onEdit={onEdit} onSelect={onSelect} />}
      {tool === 'caption' && (
        <CaptionTool composition={composition} isKeyboardVisible={isTyping} onEdit={onEdit} />
      )}
      {!isTyping && <View style={styles.paddedRow}>{exportButton}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    gap: 10,
    paddingTop: PANEL_PADDING,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  paddedRow: { paddingHorizontal: SCREEN_PADDING },
}));
