import type { LookupResult } from '@/domain/lookupResult';

import { parseResponse, type RequestContext, sendRequest } from './http';
import { editionResponseSchema } from './schemas';
import { searchWorks, searchWorksByKeys } from './searchWorks';

const NOT_FOUND_STATUS = 404;

/** The ISBN endpoint reads the database, so it also finds editions that are not indexed. */
async function fetchEditionMatch(
  context: RequestContext,
  isbn: string,
): Promise<LookupResult | null> {
  const response = await sendRequest(context, `/isbn/${encodeURIComponent(isbn)}.json`);
  if (response.status === NOT_FOUND_STATUS) return null;
  const edition = await parseResponse(response, editionResponseSchema);

  // An edition record has no author names and no first publication year.
  const workKey = edition.works[0]?.key ?? edition.key;
  const [work] = await searchWorksByKeys(context, [workKey]);
  const title = edition.title ?? work?.title;
  if (!title) return null;
  return {
    title,
    authors: work?.authors ?? [],
    firstYear: work?.firstYear ?? null,
    coverId: edition.covers[0] ?? work?.coverId ?? null,
    workKey,
    isbn,
  };
}

export async function searchByIsbn(context: RequestContext, isbn: string): Promise<LookupResult[]> {
  const works = await searchWorks(context, { q: `isbn:${isbn}` });
  if (works.length === 0) {
    const match = await fetchEditionMatch(context, isbn);
    return match ? [match] : [];
  }
  return works.map(({ edition, ...work }) => ({
    ...work,
    title: edition?.title ?? work.title,
    coverId: edition?.coverId ?? work.coverId,
    isbn,
  }));
}
