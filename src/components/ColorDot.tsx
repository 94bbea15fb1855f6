import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, sizes } from '@/theme/metrics';

interface ColorDotProps {
  color: string;
  size?: number;
}

export function ColorDot({ color, size = sizes.feelingDot }: ColorDotProps): ReactElement {
  return (
    <View style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor: color }} />
  );
}
