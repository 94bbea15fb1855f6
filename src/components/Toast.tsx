import { type ReactElement, useEffect } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { create } from 'zustand';

import { motion, radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';
import { useScreenInsets } from './useScreenInsets';

const useToastMessage = create<string | null>(() => null);

export function showToast(message: string): void {
  useToastMessage.setState(message);
}

function hideToast(): void {
  useToastMessage.setState(null);
}

/** Shows the latest `showToast` message above every screen. The app mounts it once. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const insets = useScreenInsets();
  const message = useToastMessage();
  useAnnouncement(message);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(hideToast, motion.toastMs);
    return () => clearTimeout(timer);
  }, [message]);

  if (message === null) return null;
  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      style={[styles.toast, { bottom: insets.bottom }]}
    >
      <AppText role="status" variant="label" color="background" isCentered>
        {message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    pointerEvents: 'none',
    marginHorizontal: spacing.gutter,
    marginBottom: sizes.floatingButton + spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.textPrimary,
  },
}));
