import type { EndingSummary } from '@/domain/ending';
import { listSearchWords } from '@/lib/searchText';

export interface ShelfFilter {
  feelingId: string | null;
  searchText: string;
}

/** Keeps the endings that have the feeling, and every search word in their title or author. */
export function filterEndings(
  endings: EndingSummary[],
  { feelingId, searchText }: ShelfFilter,
): EndingSummary[] {
  const searchWords = listSearchWords(searchText);
  let matches =
    feelingId === null
      ? endings
      : endings.filter(({ feelingIds }) => feelingIds.includes(feelingId));
  for (const word of searchWords) matches = matches.filter(({ bookKey }) => bookKey.includes(word));
  return matches;
}
