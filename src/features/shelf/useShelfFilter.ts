import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { EndingSummary } from '@/domain/ending';
import type { Feeling } from '@/domain/feeling';
import { useSetting, useSettingsStore } from '@/state/settings';

import { filterEndings, type ShelfFilter } from './filterEndings';

export interface ShelfFilterState {
  filter: ShelfFilter;
  visibleEndings: EndingSummary[];
  /** Null while the search field is closed. */
  searchText: string | null;
  setSearchText: (searchText: string | null) => void;
  setFeelingId: (feelingId: string | null) => void;
}

/** Applies the feeling filter and the search, and clears whichever hides `savedEndingId`. */
export function useShelfFilter(
  endings: EndingSummary[],
  feelings: Feeling[],
  savedEndingId: string | undefined,
): ShelfFilterState {
  const settingsStore = useSettingsStore();
  const feelingId = useSetting('activeFilterFeelingId');
  const [searchText, setSearchText] = useState<string | null>(null);
  const deferredSearchText = useDeferredValue(searchText ?? '');
  const filter = useMemo(
    () => ({ feelingId, searchText: deferredSearchText }),
    [feelingId, deferredSearchText],
  );
  const visibleEndings = useMemo(() => filterEndings(endings, filter), [endings, filter]);

  const savedEnding = savedEndingId ? endings.find(({ id }) => id === savedEndingId) : undefined;

  const setFeelingId = useCallback(
    (activeFilterFeelingId: string | null) => settingsStore.setState({ activeFilterFeelingId }),
    [settingsStore],
  );

  // The filter is cleared when its feeling is hidden or deleted.
  const hasFilterChip =
    feelingId === null || feelings.some(({ id, isHidden }) => id === feelingId && !isHidden);
  useEffect(() => {
    if (!hasFilterChip) setFeelingId(null);
  }, [hasFilterChip, setFeelingId]);

  useEffect(() => {
    const { activeFilterFeelingId } = settingsStore.getState();
    if (!savedEnding || activeFilterFeelingId === null) return;
    if (!savedEnding.feelingIds.includes(activeFilterFeelingId)) setFeelingId(null);
  }, [savedEnding, settingsStore, setFeelingId]);

  const [revealedEnding, setRevealedEnding] = useState<EndingSummary>();
  if (savedEnding && savedEnding !== revealedEnding) {
    setRevealedEnding(savedEnding);
    if (filterEndings([savedEnding], { ...filter, feelingId: null }).length === 0)
      setSearchText(null);
  }

  return { filter, visibleEndings, searchText, setSearchText, setFeelingId };
}
