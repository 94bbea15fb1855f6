import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/RowGroup';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Stack } from '@/components/Stack';
import { getCoverSize } from '@/features/covers/coverSize';
import { layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/metrics';

const TITLE_WIDTHS = ['78%', '62%', '70%'] as const;

export function MatchListSkeleton(): ReactElement {
  return (
    <Skeleton label="Searching Open Library">
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={[layout.row, styles.row]}>
            <SkeletonBlock {...getCoverSize(sizes.coverMedium)} />
            <Stack gap="md" style={layout.fill}>
              <SkeletonBlock width={width} />
              <SkeletonBlock width="42%" />
              <SkeletonBlock width="16%" height={spacing.sm} />
            </Stack>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
