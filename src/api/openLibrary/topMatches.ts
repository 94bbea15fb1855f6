import type { LookupResult } from '@/domain/lookupResult';

import { listComparableWords } from './queryText';
import { MAX_MATCH_COUNT } from './searchWorks';

function getIdentityKey({ title, authors }: LookupResult): string {
  // Later authors are often translators. Sorting equates "Austen, Jane" and "Jane Austen".
  const authorWords = listComparableWords(authors[0] ?? '').sort();
  return `${listComparableWords(title).join(' ')}/${authorWords.join(' ')}`;
}

/**
 * Open Library lists some books under several work keys. The first match keeps its index and takes
 * a missing cover or year from its duplicates.
 */
function mergeIdenticalWorks(matches: LookupResult[]): LookupResult[] {
  const matchesByIdentity = new Map<string, LookupResult>();
  for (const match of matches) {
    const identityKey = getIdentityKey(match);
    const firstMatch = matchesByIdentity.get(identityKey) ?? match;
    matchesByIdentity.set(identityKey, {
      ...firstMatch,
      firstYear: firstMatch.firstYear ?? match.firstYear,
      coverId: firstMatch.coverId ?? match.coverId,
    });
  }
  return Array.from(matchesByIdentity.values());
}

/** Returns the first `MAX_MATCH_COUNT` distinct works. */
export function selectTopMatches(matches: LookupResult[]): LookupResult[] {
  return mergeIdenticalWorks(matches).slice(0, MAX_MATCH_COUNT);
}
