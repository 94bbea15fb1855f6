import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import { PressableChip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipScroller';
import type { FeelingWithCount } from '@/domain/feeling';
import { formatCount } from '@/lib/text';
import { getFeelingColor } from '@/theme/feelingColors';
import { useTheme } from '@/theme/theme';

/** The space before a chip that is scrolled into view; it shows part of the previous chips. */
const REVEAL_MARGIN = 140;

interface FilterChipsProps {
  feelings: FeelingWithCount[];
  endingCount: number;
  selectedFeelingId: string | null;
  onSelect: (feelingId: string | null) => void;
}

export function FilterChips({
  feelings,
  endingCount,
  selectedFeelingId,
  onSelect,
}: FilterChipsProps): ReactElement {
  const { colorScheme } = useTheme();
  const scrollerRef = useRef<ScrollView>(null);

  // A filter restored at launch must be visible, or the shelf appears to have lost books.
  function revealIfSelected(feelingId: string, { nativeEvent }: LayoutChangeEvent): void {
    if (feelingId !== selectedFeelingId) return;
    scrollerRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - REVEAL_MARGIN),
      animated: false,
    });
  }

  return (
    <ChipScroller ref={scrollerRef} role="radiogroup" aria-label="Filter by feeling">
      <PressableChip
        role="radio"
        label="All"
        accessibilityLabel={`All, ${formatCount(endingCount, 'ending')}`}
        count={endingCount}
        isSelected={selectedFeelingId === null}
        onPress={() => onSelect(null)}
      />
      {feelings
        .filter(({ isHidden }) => !isHidden)
        .map(({ id, label, endingCount: count }) => (
          <View key={id} onLayout={(event) => revealIfSelected(id, event)}>
            <PressableChip
              role="radio"
              label={label}
              accessibilityLabel={`${label}, ${formatCount(count, 'ending')}`}
              count={count}
              color={getFeelingColor(id, colorScheme)}
              isSelected={id === selectedFeelingId}
              onPress={() => onSelect(id === selectedFeelingId ? null : id)}
            />
          </View>
        ))}
    </ChipScroller>
  );
}
