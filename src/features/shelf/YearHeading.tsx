import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { formatCount } from '@/lib/text';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';

export function YearHeading({
  year,
  bookCount,
}: {
  year: string;
  bookCount: number;
}): ReactElement {
  const countText = formatCount(bookCount, 'book');
  return (
    <View
      accessible
      role="heading"
      aria-label={`${year}, ${countText}`}
      style={[layout.row, styles.heading]}
    >
      <AppText variant="bookTitle">{year}</AppText>
      <Divider style={layout.fill} />
      <AppText variant="caption" color="textSecondary">
        {countText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
