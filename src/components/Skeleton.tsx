import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { motion, opacities, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

interface SkeletonProps {
  /** Says what is loading, for the screen reader. */
  label: string;
  children: ReactNode;
}

export function Skeleton({ label, children }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(opacities.disabled, { duration: motion.pulseMs }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={{ opacity }}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width, height = spacing.md }: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radii.book, backgroundColor: colors.border }} />
  );
}
