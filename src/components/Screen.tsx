import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { HeaderBar } from './HeaderBar';
import { useScreenInsets } from './useScreenInsets';

interface ScreenProps {
  /** An absolutely positioned view behind everything else. */
  backdrop?: ReactElement;
  /** Defaults to a bar with a Back button. */
  header?: ReactNode;
  /** Pinned to the bottom edge, or above the keyboard. */
  footer?: ReactElement | null;
  children?: ReactNode;
}

/** A scrolling screen that keeps the caret and its footer above the keyboard. */
export function Screen({
  backdrop,
  header = <HeaderBar />,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight - viewportHeight > spacing.sm;

  return (
    <View style={styles.screen}>
      {backdrop}
      {header}
      <KeyboardAwareScrollView
        // Lets a hardware keyboard scroll content that has no control.
        focusable
        bottomOffset={footerHeight + spacing.xxl}
        disableScrollOnKeyboardHide
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        contentContainerStyle={[
          layout.contentColumn,
          styles.content,
          { paddingBottom: spacing.sm + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[
            styles.footer,
            isScrollable && styles.footerEdge,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[layout.contentColumn, styles.footerContent]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.gutter, paddingTop: spacing.xs },
  footer: {
    borderTopWidth: sizes.border,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  footerEdge: { borderColor: colors.border },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.sm },
}));
