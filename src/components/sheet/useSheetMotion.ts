import { useEffect } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/theme/metrics';

import type { SheetController } from './useSheet';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

interface SheetMotion {
  dragGesture: PanGesture;
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  measurePanel: (event: LayoutChangeEvent) => void;
}

export function useSheetMotion({ phase, close }: SheetController): SheetMotion {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const panelHeight = useSharedValue(0);
  const isClosing = phase === 'closing';

  useEffect(() => {
    const timing = isClosing
      ? { duration: motion.sheetCloseMs, easing: Easing.in(Easing.quad) }
      : { duration: motion.sheetOpenMs, easing: Easing.out(Easing.cubic) };
    progress.set(withTiming(isClosing ? 0 : 1, { ...timing, reduceMotion: ReduceMotion.Never }));
  }, [isClosing, progress]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(close);
      else dragOffset.set(withTiming(0, { duration: motion.fadeMs }));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  const panelStyle = useAnimatedStyle(() => {
    const isSliding = !isMotionReduced && panelHeight.get() > 0;
    const slideOffset = isSliding ? (1 - progress.get()) * panelHeight.get() : 0;
    return {
      opacity: isSliding ? 1 : progress.get(),
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  return {
    dragGesture,
    scrimStyle,
    panelStyle,
    measurePanel: ({ nativeEvent }) => panelHeight.set(nativeEvent.layout.height),
  };
}
