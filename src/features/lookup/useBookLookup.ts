import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { selectTopMatches } from '@/api/openLibrary/topMatches';
import type { LookupQuery } from '@/domain/lookupQuery';
import type { LookupResult } from '@/domain/lookupResult';
import { CatalogueError, type OpenLibraryClient } from '@/services/openLibrary';
import { useServices } from '@/services/servicesContext';

export const LOOKUP_QUERY_KEY = 'lookup';

const CACHE_DURATION_MS = 60 * 60 * 1000;
const LONG_SEARCH_TIMEOUT_MS = 45_000;

export interface BookLookup {
  status: 'searching' | 'matched' | 'unmatched' | 'unreachable';
  matches: LookupResult[];
  /** The state of the full-text search, which only a page lookup has. */
  fullTextStatus: 'settled' | 'searching' | 'timed-out' | 'searching-longer';
  retry: () => void;
  startLongSearch: () => void;
  cancelLongSearch: () => void;
}

type Search = (signal: AbortSignal) => Promise<LookupResult[]>;

function createMetadataSearch(client: OpenLibraryClient, query: LookupQuery): Search | null {
  if (query.type === 'isbn') return (signal) => client.searchByIsbn(query.isbn, signal);
  if (query.type === 'title') return (signal) => client.searchByTitle(query, signal);
  const { runningHeader } = query;
  return runningHeader === null ? null : (signal) => client.searchByKeywords(runningHeader, signal);
}

/** The query cache serves repeated searches, and aborts `signal` when the screen unmounts. */
function useCatalogueSearch(key: unknown[], search: Search | null): UseQueryResult<LookupResult[]> {
  const { connectivity } = useServices();
  return useQuery({
    queryKey: [LOOKUP_QUERY_KEY, ...key],
    queryFn:
      search === null
        ? skipToken
        : async ({ signal }) => {
            if (!(await connectivity.isOnline())) throw new CatalogueError('network');
            return search(signal);
          },
    staleTime: CACHE_DURATION_MS,
    gcTime: CACHE_DURATION_MS,
  });
}

function useFullTextSearch(phrases: string[], timeoutMs?: number): UseQueryResult<LookupResult[]> {
  const { openLibrary } = useServices();
  const search: Search = (signal) => openLibrary.searchByPhrases(phrases, signal, timeoutMs);
  return useCatalogueSearch([phrases, timeoutMs], phrases.length > 0 ? search : null);
}

function getStatus(matches: LookupResult[], searches: UseQueryResult[]): BookLookup['status'] {
  if (matches.length > 0) return 'matched';
  if (searches.some(({ isLoading }) => isLoading)) return 'searching';
  return searches.some(({ isError }) => isError) ? 'unreachable' : 'unmatched';
}

function getFullTextStatus(
  { isLoading, error }: UseQueryResult,
  isLongSearch: boolean,
): BookLookup['fullTextStatus'] {
  if (isLoading) return isLongSearch ? 'searching-longer' : 'searching';
  const hasTimedOut = error instanceof CatalogueError && error.code === 'timeout';
  return hasTimedOut && !isLongSearch ? 'timed-out' : 'settled';
}

export function useBookLookup(query: LookupQuery): BookLookup {
  const { openLibrary } = useServices();
  const [isLongSearch, setIsLongSearch] = useState(false);
  const phrases = query.type === 'page' ? query.searchPhrases : [];

  const metadataSearch = useCatalogueSearch([query], createMetadataSearch(openLibrary, query));
  const shortSearch = useFullTextSearch(phrases);
  const longSearch = useFullTextSearch(isLongSearch ? phrases : [], LONG_SEARCH_TIMEOUT_MS);
  const fullTextSearch = isLongSearch ? longSearch : shortSearch;
  // A full-text hit identifies the page itself, so it ranks above a match of the running header.
  const searches = [fullTextSearch, metadataSearch];
  const matches = selectTopMatches(searches.flatMap(({ data }) => data ?? []));

  return {
    status: getStatus(matches, searches),
    matches,
    fullTextStatus: getFullTextStatus(fullTextSearch, isLongSearch),
    retry: () => searches.filter(({ isError }) => isError).forEach(({ refetch }) => void refetch()),
    startLongSearch: () => setIsLongSearch(true),
    cancelLongSearch: () => setIsLongSearch(false),
  };
}
