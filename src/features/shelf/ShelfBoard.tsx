import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

const SHELF_BOARD_HEIGHT = 11;

export function ShelfBoard({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.front, style]}>
      <View style={styles.top} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  front: {
    height: SHELF_BOARD_HEIGHT,
    borderRadius: spacing.xxs,
    backgroundColor: colors.shelfFront,
    boxShadow: `0 ${spacing.xs}px ${spacing.sm}px ${colors.shadow}`,
  },
  top: { height: spacing.xs, borderRadius: spacing.xxs, backgroundColor: colors.shelfTop },
}));
