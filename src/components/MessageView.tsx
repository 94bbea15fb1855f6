import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface MessageViewProps {
  illustration: ReactElement;
  title: string;
  message: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** An empty, error or success state, centered in the free space. */
export function MessageView({
  illustration,
  title,
  message,
  children,
}: MessageViewProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={[layout.centered, styles.container]}>
      {illustration}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl * 2,
  },
  text: { width: '100%', maxWidth: sizes.messageMaxWidth, gap: spacing.sm },
});
