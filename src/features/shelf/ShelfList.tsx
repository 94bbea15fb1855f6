import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useScreenInsets } from '@/components/useScreenInsets';
import type { EndingSummary } from '@/domain/ending';
import type { Feeling } from '@/domain/feeling';
import { useSetting } from '@/state/settings';
import { sizes, spacing } from '@/theme/metrics';

import { DraftCards } from './DraftCards';
import type { ShelfFilter } from './filterEndings';
import { ShelfRow } from './ShelfRow';
import { buildShelfRows, findEndingRowIndex, getShelfLayout, type ShelfListRow } from './shelfRows';
import { HEADER_COLLAPSE_DISTANCE } from './useHeaderCollapse';
import { YearHeading } from './YearHeading';

interface ShelfListProps {
  endings: EndingSummary[];
  feelings: Feeling[];
  filter: ShelfFilter;
  width: number;
  scrollOffset: SharedValue<number>;
  highlightedEndingId: string | undefined;
  onOpenEnding: (endingId: string) => void;
}

export function ShelfList({
  endings,
  feelings,
  filter,
  width,
  scrollOffset,
  highlightedEndingId,
  onOpenEnding,
}: ShelfListProps): ReactElement {
  const insets = useScreenInsets();
  const listRef = useRef<FlashListRef<ShelfListRow>>(null);
  const view = useSetting('shelfView');
  const shelfLayout = useMemo(() => getShelfLayout(view, width), [view, width]);
  const rows = useMemo(() => buildShelfRows(endings, shelfLayout), [endings, shelfLayout]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    return () => scrollOffset.set(0);
  }, [filter, view, scrollOffset]);

  const [isLoaded, setIsLoaded] = useState(false);
  const highlightedRowIndex = highlightedEndingId
    ? findEndingRowIndex(rows, highlightedEndingId)
    : -1;
  useEffect(() => {
    if (!isLoaded || highlightedRowIndex < 0) return;
    void listRef.current?.scrollToIndex({
      index: highlightedRowIndex,
      viewPosition: 0.5,
      animated: false,
    });
  }, [isLoaded, highlightedRowIndex]);

  const renderRow = useCallback<ListRenderItem<ShelfListRow>>(
    ({ item }) =>
      item.type === 'year' ? (
        <YearHeading year={item.year} bookCount={item.bookCount} />
      ) : (
        <ShelfRow
          endings={item.endings}
          feelings={feelings}
          shelfLayout={shelfLayout}
          highlightedEndingId={highlightedEndingId}
          onOpenEnding={onOpenEnding}
        />
      ),
    [feelings, shelfLayout, highlightedEndingId, onOpenEnding],
  );

  return (
    <FlashList
      ref={listRef}
      testID="shelf-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={DraftCards}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLoad={() => setIsLoaded(true)}
      onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
      contentContainerStyle={{
        paddingTop: HEADER_COLLAPSE_DISTANCE,
        paddingBottom: insets.bottom + sizes.floatingButton + spacing.sm,
      }}
    />
  );
}
