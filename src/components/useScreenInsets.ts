import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';

/** The safe-area insets, with a minimum for phones that report little or none. */
export function useScreenInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  return { top: Math.max(top, spacing.md), bottom: Math.max(bottom, spacing.md) };
}
