import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion, radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

const DROP_DISTANCE = 18;
const DROP_DURATION_MS = 520;

/** Lets the screen transition finish first. */
export const HIGHLIGHT_DELAY_MS = 350;

/** Drops a book onto its shelf inside a fading glow. With Reduce Motion only the glow remains. */
export function SavedBookHighlight({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const translateY = useSharedValue(-DROP_DISTANCE);
  const glowOpacity = useSharedValue(1);

  useEffect(() => {
    const drop = withTiming(0, { duration: DROP_DURATION_MS, easing: Easing.bounce });
    const fade = withTiming(0, {
      duration: motion.highlightMs,
      easing: Easing.in(Easing.cubic),
      reduceMotion: ReduceMotion.Never,
    });
    translateY.set(withDelay(HIGHLIGHT_DELAY_MS, drop));
    glowOpacity.set(withDelay(HIGHLIGHT_DELAY_MS, fade, ReduceMotion.Never));
  }, [translateY, glowOpacity]);

  return (
    <Animated.View testID="saved-book-highlight" style={{ transform: [{ translateY }] }}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.glow, { opacity: glowOpacity }]} />
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ accent }) => ({
  glow: {
    borderRadius: radii.book,
    boxShadow: `0 0 0 ${sizes.focusBorder}px ${accent}, 0 0 ${spacing.gutter}px ${spacing.xs}px ${accent}`,
  },
}));
