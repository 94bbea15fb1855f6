import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { radii, sizes } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

const CORNER_LINE_WIDTH = 3;
const BARCODE_ASPECT_RATIO = 1.7;

const CORNER_POSITIONS: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export function Viewfinder({ shape }: { shape: 'barcode' | 'page' }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles[shape]}>
      {CORNER_POSITIONS.map((position, index) => (
        <View key={index} style={[styles.corner, position]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  barcode: { width: '84%', maxHeight: '100%', aspectRatio: BARCODE_ASPECT_RATIO },
  page: { width: '100%', height: '100%' },
  corner: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderTopWidth: CORNER_LINE_WIDTH,
    borderLeftWidth: CORNER_LINE_WIDTH,
    borderTopLeftRadius: radii.card,
    borderColor: colors.accent,
  },
}));
