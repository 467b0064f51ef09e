import { BlurMask, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { CARD_MARGIN, CARD_WIDTH } from '../model/card-layout';
import { traceDateStamp } from '../model/date-stamp';

const STAMP_RIGHT = CARD_WIDTH - CARD_MARGIN - 16;
const STAMP_BOTTOM_OFFSET = 56;

interface DateStampNodeProps {
  date: string;
  photoBottom: number;
}

export function DateStampNode({ date, photoBottom }: DateStampNodeProps): ReactElement {
  const lineProps = { path: traceDateStamp(date), style: 'stroke', strokeCap: 'round' } as const;
  return (
    <Group transform={[{ translateX: STAMP_RIGHT }, { translateY: photoBottom - STAMP_BOTTOM_OFFSET }]}>
      <Path {...lineProps} color="#D9480F" strokeWidth={9}>
        <BlurMask blur={5} style="normal" respectCTM />
      </Path>
      <Path {...lineProps} color="#FFB347" strokeWidth={4} />
    </Group>
  );
}
