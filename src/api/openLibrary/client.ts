import type { LookupResult } from '@/domain/lookupResult';
import type { OpenLibraryClient } from '@/services/openLibrary';

import type { RequestContext } from './http';
import { runWithTimeout } from './runWithTimeout';
import { searchByIsbn } from './searchByIsbn';
import { searchByPhrases } from './searchByPhrases';
import { searchByKeywords, searchByTitle } from './searchByTitle';
import { selectTopMatches } from './topMatches';

export const OPEN_LIBRARY_URL = 'https://openlibrary.org';
const OPEN_LIBRARY_COVERS_URL = 'https://covers.openlibrary.org';
const LOOKUP_TIMEOUT_MS = 8000;

export interface OpenLibraryClientOptions {
  baseUrl: string;
  coversBaseUrl?: string;
  headers?: Record<string, string>;
  /** The limit for a whole lookup, including fallback requests and response bodies. */
  timeoutMs?: number;
}

export function createOpenLibraryClient({
  baseUrl,
  coversBaseUrl = OPEN_LIBRARY_COVERS_URL,
  headers = {},
  timeoutMs: defaultTimeoutMs = LOOKUP_TIMEOUT_MS,
}: OpenLibraryClientOptions): OpenLibraryClient {
  async function runLookup<Query>(
    search: (context: RequestContext, query: Query) => Promise<LookupResult[]>,
    query: Query,
    callerSignal: AbortSignal | undefined,
    timeoutMs: number = defaultTimeoutMs,
  ): Promise<LookupResult[]> {
    const deadlineMs = Date.now() + timeoutMs;
    const matches = await runWithTimeout(
      (signal) => search({ baseUrl, headers, signal, deadlineMs }, query),
      timeoutMs,
      callerSignal,
    );
    return selectTopMatches(matches);
  }

  return {
    searchByTitle: (query, signal) => runLookup(searchByTitle, query, signal),
    searchByIsbn: (isbn, signal) => runLookup(searchByIsbn, isbn, signal),
    searchByKeywords: (text, signal) => runLookup(searchByKeywords, text, signal),
    searchByPhrases: (phrases, signal, timeoutMs) =>
      runLookup(searchByPhrases, phrases, signal, timeoutMs),
    // Without default=false, a missing cover is a blank image with status 200.
    getCoverUrl: (coverId, size) => `${coversBaseUrl}/b/id/${coverId}-${size}.jpg?default=false`,
  };
}
