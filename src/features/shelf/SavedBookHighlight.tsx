import { type ReactElement, type ReactNode, useEffect } from 'react';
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
const DROP_TIMING = { duration: 520, easing: Easing.bounce };
const FADE_TIMING = {
  duration: motion.highlightMs,
  easing: Easing.in(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

/** Lets the screen transition finish first. */
export const HIGHLIGHT_DELAY_MS = 350;

interface SavedBookHighlightProps {
  isActive: boolean;
  children: ReactNode;
}

/**
 * Drops a book onto its shelf inside a fading glow. With Reduce Motion only the glow remains.
 * It wraps every book, because adding or removing a wrapper would reload the cover image.
 */
export function SavedBookHighlight({ isActive, children }: SavedBookHighlightProps): ReactElement {
  const styles = useStyles();
  const translateY = useSharedValue(0);
  const glowOpacity = useSharedValue(1);

  useEffect(() => {
    if (!isActive) return;
    translateY.set(-DROP_DISTANCE);
    translateY.set(withDelay(HIGHLIGHT_DELAY_MS, withTiming(0, DROP_TIMING)));
    glowOpacity.set(withDelay(HIGHLIGHT_DELAY_MS, withTiming(0, FADE_TIMING), ReduceMotion.Never));
    return () => {
      translateY.set(0);
      glowOpacity.set(1);
    };
  }, [isActive, translateY, glowOpacity]);

  return (
    <Animated.View style={{ transform: [{ translateY }] }}>
      {isActive && (
        <Animated.View
          testID="saved-book-highlight"
          style={[styles.glow, { opacity: glowOpacity }]}
        />
      )}
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ accent }) => ({
  // The ring is a border, because Android draws no boxShadow before version 9.
  glow: {
    position: 'absolute',
    inset: -sizes.highlightBorder,
    borderRadius: radii.book + sizes.highlightBorder,
    borderWidth: sizes.highlightBorder,
    borderColor: accent,
    boxShadow: `0 0 ${spacing.gutter}px ${spacing.xxs}px ${accent}`,
  },
}));
