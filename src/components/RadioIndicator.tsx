import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, sizes } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

const DIAMETER = 22;
const SELECTED_RING_WIDTH = 7;

/** The picture of a radio button. The row that contains it has the role and handles the press. */
export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.ring, isSelected && styles.selected]} />;
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.textSecondary,
  },
  selected: { borderWidth: SELECTED_RING_WIDTH, borderColor: colors.accent },
}));
