import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { EndingSummary } from '@/domain/ending';
import type { Feeling } from '@/domain/feeling';
import { FeelingDots } from '@/features/feelings/FeelingDots';
import { formatShortDate } from '@/lib/dates';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';

import { ShelfBoard } from './ShelfBoard';
import { ShelfBook } from './ShelfBook';
import { BOOK_GAPS, type ShelfLayout } from './shelfRows';

interface ShelfRowProps {
  endings: EndingSummary[];
  feelings: Feeling[];
  shelfLayout: ShelfLayout;
  highlightedEndingId: string | undefined;
  onOpenEnding: (endingId: string) => void;
}

/** Books are keyed by index, so a recycled row reuses their views. */
export const ShelfRow = memo(function ShelfRow({
  endings,
  feelings,
  shelfLayout,
  highlightedEndingId,
  onOpenEnding,
}: ShelfRowProps): ReactElement {
  const lineStyle = [styles.line, { columnGap: BOOK_GAPS[shelfLayout.view] }];
  return (
    <View style={styles.row}>
      <View style={lineStyle}>
        {endings.map((ending, index) => (
          <ShelfBook
            key={index}
            ending={ending}
            feelings={feelings}
            shelfLayout={shelfLayout}
            isHighlighted={ending.id === highlightedEndingId}
            onPress={onOpenEnding}
          />
        ))}
      </View>
      <ShelfBoard style={styles.board} />
      {shelfLayout.view === 'covers' && (
        <View aria-hidden style={lineStyle}>
          {endings.map((ending, index) => (
            <View
              key={index}
              style={[layout.spread, styles.caption, { width: shelfLayout.coverWidth }]}
            >
              <AppText variant="caption" color="textSecondary">
                {formatShortDate(ending.finishedOn)}
              </AppText>
              <FeelingDots feelingIds={ending.feelingIds} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.gutter },
  line: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: spacing.gutter },
  board: { marginHorizontal: spacing.gutter / 2 },
  caption: { marginTop: spacing.sm },
});
