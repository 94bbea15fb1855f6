import type { ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { EndingSummary } from '@/domain/ending';
import type { FeelingWithCount } from '@/domain/feeling';

import { AddBookButton } from './AddBookButton';
import { EmptyShelf } from './EmptyShelf';
import { FilterChips } from './FilterChips';
import { ShelfHeader } from './ShelfHeader';
import { ShelfList } from './ShelfList';
import { useShelfFilter } from './useShelfFilter';

interface ShelfViewProps {
  endings: EndingSummary[];
  feelings: FeelingWithCount[];
  width: number;
  savedEndingId: string | undefined;
  onOpenEnding: (endingId: string) => void;
}

export function ShelfView({
  endings,
  feelings,
  width,
  savedEndingId,
  onOpenEnding,
}: ShelfViewProps): ReactElement {
  const scrollOffset = useSharedValue(0);
  const { filter, visibleEndings, searchText, setSearchText, setFeelingId } = useShelfFilter(
    endings,
    feelings,
    savedEndingId,
  );

  return (
    <>
      <ShelfHeader
        endingCount={endings.length}
        scrollOffset={scrollOffset}
        searchText={searchText}
        onChangeSearchText={setSearchText}
      >
        <FilterChips
          feelings={feelings}
          endingCount={endings.length}
          selectedFeelingId={filter.feelingId}
          onSelect={setFeelingId}
        />
      </ShelfHeader>
      {visibleEndings.length > 0 ? (
        <ShelfList
          endings={visibleEndings}
          feelings={feelings}
          filter={filter}
          width={width}
          scrollOffset={scrollOffset}
          highlightedEndingId={savedEndingId}
          onOpenEnding={onOpenEnding}
        />
      ) : (
        <EmptyShelf
          feelingLabel={feelings.find(({ id }) => id === filter.feelingId)?.label}
          searchText={filter.searchText.trim()}
          onClearFilter={() => setFeelingId(null)}
          onClearSearch={() => setSearchText(null)}
        />
      )}
      {(endings.length > 0 || filter.feelingId !== null) && <AddBookButton />}
    </>
  );
}
