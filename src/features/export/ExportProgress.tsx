import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Stack } from '@/components/Stack';
import { layout } from '@/theme/layout';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface ExportProgressProps {
  completedPageCount: number;
  pageCount: number;
}

export function ExportProgress({
  completedPageCount,
  pageCount,
}: ExportProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack
      gap="sm"
      accessible
      role="progressbar"
      aria-label="Typesetting"
      aria-valuemin={0}
      aria-valuemax={pageCount}
      aria-valuenow={completedPageCount}
      style={styles.container}
    >
      <View style={layout.spread}>
        <AppText variant="label">Typesetting…</AppText>
        <AppText variant="caption" color="textSecondary">
          {completedPageCount.toLocaleString('en')} of {pageCount.toLocaleString('en')} pages
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * completedPageCount) / pageCount}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingBottom: spacing.sm },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
