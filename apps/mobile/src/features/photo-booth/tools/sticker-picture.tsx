import { type Sticker, STICKER_SIZE } from '@advent/design/stickers/sticker';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Uses SVG, because each Skia canvas has its own GPU surface and the tray shows dozens of stickers. */
export function StickerPicture({ sticker, size }: { sticker: Sticker; size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${STICKER_SIZE} ${STICKER_SIZE}`} aria-hidden>
      {sticker.layers.map(({ path, color, strokeWidth, offsetY = 0 }, index) => (
        <Path
          key={index}
          d={path}
          fill={strokeWidth ? 'none' : color}
          stroke={strokeWidth ? color : 'none'}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
          transform={`translate(0 ${offsetY})`}
        />
      ))}
    </Svg>
  );
}
