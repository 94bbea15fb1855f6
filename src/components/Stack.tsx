import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/metrics';

/** A column whose children are separated by a spacing token. */
export function Stack({
  gap,
  style,
  ...viewProps
}: ViewProps & { gap: keyof typeof spacing }): ReactElement {
  return <View {...viewProps} style={[{ gap: spacing[gap] }, style]} />;
}
