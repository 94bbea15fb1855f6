import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

import { useServices } from '@/services/servicesContext';
import { layout } from '@/theme/layout';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from '../AppText';
import { useScreenInsets } from '../useScreenInsets';
import { type SheetController, useVisibleSheetCount } from './useSheet';
import { useSheetMotion } from './useSheetMotion';

const HANDLE_SIZE = { width: 40, height: 5 };

export interface SheetProps {
  controller: SheetController;
  title: string;
  children: ReactNode;
}

export function SheetPanel({ controller, title, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  const { dragGesture, scrimStyle, panelStyle, measurePanel } = useSheetMotion(controller);

  const { screenReader } = useServices();
  const titleRef = useRef<View>(null);
  const isOpen = controller.phase === 'open';

  // The system returns the focus to the opener when the modal closes.
  useEffect(() => {
    if (isOpen && titleRef.current) screenReader.focusElement(titleRef.current);
  }, [isOpen, title, screenReader]);

  useEffect(() => {
    useVisibleSheetCount.setState((count) => count + 1);
    return () => useVisibleSheetCount.setState((count) => count - 1);
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={() => controller.close()}
      style={styles.container}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <Animated.View
        onLayout={measurePanel}
        style={[styles.panel, controller.phase === 'closing' && styles.inert, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.handle} />
            <View ref={titleRef} accessible role="heading">
              <AppText variant="heading" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                {title}
              </AppText>
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
      <Pressable
        role="button"
        aria-label="Dismiss"
        disabled={!isOpen}
        onPress={() => controller.close()}
        style={[layout.grow, { minHeight: insets.top + sizes.touchTarget }]}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Reversed, so that the panel precedes the Dismiss button in focus order.
  container: { flex: 1, flexDirection: 'column-reverse', overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 ${sizes.border}px ${colors.border}`,
  },
  inert: { pointerEvents: 'none' },
  header: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    ...HANDLE_SIZE,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
}));
