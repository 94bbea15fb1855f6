import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { typography } from '@/theme/typography';

/** The header overlaps the list by this distance, and slides up by it as the list scrolls. */
export const HEADER_COLLAPSE_DISTANCE = 20;

const COLLAPSED_TITLE_SCALE = typography.heading.fontSize / typography.screenTitle.fontSize;
const CAPTION_HEIGHT = typography.caption.lineHeight;

type HeaderPart = 'header' | 'titleRow' | 'title' | 'caption' | 'border';

/** Only transforms and opacity change, so collapsing never resizes the list. */
export function useHeaderCollapse(
  scrollOffset: SharedValue<number>,
): Record<HeaderPart, AnimatedStyle<ViewStyle>> {
  const progress = useDerivedValue(() =>
    interpolate(scrollOffset.get(), [0, 2 * HEADER_COLLAPSE_DISTANCE], [0, 1], 'clamp'),
  );

  return {
    header: useAnimatedStyle(() => ({
      transform: [{ translateY: -progress.get() * HEADER_COLLAPSE_DISTANCE }],
    })),
    titleRow: useAnimatedStyle(() => ({
      transform: [{ translateY: (progress.get() * HEADER_COLLAPSE_DISTANCE) / 2 }],
    })),
    title: useAnimatedStyle(() => ({
      transform: [
        { translateY: (progress.get() * CAPTION_HEIGHT) / 2 },
        { scale: interpolate(progress.get(), [0, 1], [1, COLLAPSED_TITLE_SCALE]) },
      ],
    })),
    caption: useAnimatedStyle(() => ({
      opacity: interpolate(progress.get(), [0, 0.5], [1, 0], 'clamp'),
    })),
    border: useAnimatedStyle(() => ({ opacity: progress.get() })),
  };
}
