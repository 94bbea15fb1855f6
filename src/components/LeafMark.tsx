import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LEAF_PATH, LEAF_VIEW_BOX_SIZE } from '@/theme/leaf';

export function LeafMark({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LEAF_VIEW_BOX_SIZE} ${LEAF_VIEW_BOX_SIZE}`}>
      <Path d={LEAF_PATH} fill={color} />
    </Svg>
  );
}
