import { useDeferredValue, useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { EndingSummary } from '@/domain/ending';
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

  function setFeelingId(activeFilterFeelingId: string | null): void {
    settingsStore.setState({ activeFilterFeelingId });
  }

  const revealEnding = useEffectEvent((ending: EndingSummary) => {
    if (filterEndings([ending], { ...filter, searchText: '' }).length === 0) setFeelingId(null);
    if (filterEndings([ending], { ...filter, feelingId: null }).length === 0) setSearchText(null);
  });

  const savedEnding = savedEndingId ? endings.find(({ id }) => id === savedEndingId) : undefined;
  useEffect(() => {
    if (savedEnding) revealEnding(savedEnding);
  }, [savedEnding]);

  return { filter, visibleEndings, searchText, setSearchText, setFeelingId };
}
