import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useScreenInsets } from './useScreenInsets';

interface HeaderBarProps {
  title?: string;
  backLabel?: 'Back' | 'Close';
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function HeaderBar({ title, backLabel = 'Back', children }: HeaderBarProps): ReactElement {
  const navigation = useNavigation();
  const insets = useScreenInsets();
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <View style={layout.fill}>
        <IconButton
          icon={backLabel === 'Back' ? ChevronLeft : X}
          label={backLabel}
          onPress={() => navigation.goBack()}
        />
      </View>
      {title !== undefined && (
        <AppText role="heading" variant="barTitle" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {title}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
