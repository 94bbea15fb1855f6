import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/ColorDot';
import { getFeelingColor } from '@/theme/feelingColors';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

export function FeelingDots({ feelingIds }: { feelingIds: string[] }): ReactElement {
  const { colorScheme } = useTheme();
  return (
    <View style={styles.dots}>
      {feelingIds.map((feelingId, index) => (
        <ColorDot key={index} color={getFeelingColor(feelingId, colorScheme)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ dots: { flexDirection: 'row', gap: spacing.xxs } });
