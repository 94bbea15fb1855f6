import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, sizes } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
