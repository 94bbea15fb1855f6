import type { LookupResult } from '@/domain/lookupResult';
import { listSearchWords } from '@/lib/searchText';

import { MAX_MATCH_COUNT } from './searchWorks';

function getIdentityKey({ title, authors }: LookupResult): string {
  // Later authors are often translators. Sorting equates "Austen, Jane" and "Jane Austen".
  const authorWords = listSearchWords(authors[0] ?? '').sort();
  return `${listSearchWords(title).join(' ')}/${authorWords.join(' ')}`;
}

/** Open Library lists some books under several work keys, and a work's editions vary in title. */
function isSameWork(first: LookupResult, second: LookupResult): boolean {
  return first.workKey === second.workKey || getIdentityKey(first) === getIdentityKey(second);
}

/** The first match of a work keeps its index and takes a missing cover or year from the others. */
function mergeIdenticalWorks(matches: LookupResult[]): LookupResult[] {
  const mergedMatches: LookupResult[] = [];
  for (const match of matches) {
    const firstMatch = mergedMatches.find((candidate) => isSameWork(candidate, match));
    if (!firstMatch) {
      mergedMatches.push({ ...match });
      continue;
    }
    firstMatch.firstYear ??= match.firstYear;
    firstMatch.coverId ??= match.coverId;
  }
  return mergedMatches;
}

/** Returns the first `MAX_MATCH_COUNT` distinct works. */
export function selectTopMatches(matches: LookupResult[]): LookupResult[] {
  return mergeIdenticalWorks(matches).slice(0, MAX_MATCH_COUNT);
}
