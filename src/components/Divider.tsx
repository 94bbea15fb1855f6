import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { sizes } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

export function Divider({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const { colors } = useTheme();
  return <View style={[{ height: sizes.border, backgroundColor: colors.border }, style]} />;
}
