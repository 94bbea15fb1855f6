import type { LookupResult } from '@/domain/lookupResult';

export interface TitleQuery {
  title: string;
  author?: string | undefined;
}

type CoverSize = 'M' | 'L';

/**
 * Each search resolves to at most five matches and rejects with `CatalogueError` when the
 * catalogue is unreachable. An empty array always means that the catalogue has no match.
 */
export interface OpenLibraryClient {
  searchByTitle: (query: TitleQuery, signal?: AbortSignal) => Promise<LookupResult[]>;
  searchByIsbn: (isbn: string, signal?: AbortSignal) => Promise<LookupResult[]>;
  searchByKeywords: (text: string, signal?: AbortSignal) => Promise<LookupResult[]>;
  /** Full-text search. `timeoutMs` overrides the client's timeout for this call. */
  searchByPhrases: (
    phrases: string[],
    signal?: AbortSignal,
    timeoutMs?: number,
  ) => Promise<LookupResult[]>;
  getCoverUrl: (coverId: number, size: CoverSize) => string;
}

export type CatalogueErrorCode = 'timeout' | 'network' | 'invalid-response';

export class CatalogueError extends Error {
  override name = 'CatalogueError';
  readonly code: CatalogueErrorCode;

  constructor(code: CatalogueErrorCode, options?: ErrorOptions) {
    super(`Open Library request failed with code=${code}`, options);
    this.code = code;
  }
}
