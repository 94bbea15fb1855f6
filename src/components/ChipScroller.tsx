import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/metrics';

/** One row of chips that scrolls horizontally and leaves the keyboard open. */
export function ChipScroller({
  ref,
  ...rowProps
}: ViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
    >
      <View {...rowProps} style={styles.content} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
