import type { LookupResult } from '@/domain/lookupResult';
import { listSearchWords } from '@/lib/searchText';
import { countCodePoints } from '@/lib/text';
import type { TitleQuery } from '@/services/openLibrary';

import type { RequestContext } from './http';
import { buildKeywords, normalizeQueryText } from './queryText';
import type { WorkDocument } from './schemas';
import { searchWorks } from './searchWorks';

const MIN_KEYWORDS_LENGTH = 3;

/** The Jaccard index of the two texts' words, from 0 to 1, ignoring a leading article. */
function calculateSimilarity(firstText: string, secondText: string): number {
  const firstWords = new Set(listSearchWords(buildKeywords(firstText)));
  const secondWords = new Set(listSearchWords(buildKeywords(secondText)));
  const unionSize = new Set([...firstWords, ...secondWords]).size;
  return (firstWords.size + secondWords.size - unionSize) / Math.max(unionSize, 1);
}

/** Uses the title and cover of the work or of its edition, whichever is closer to `queryText`. */
function buildMatch({ edition, ...work }: WorkDocument, queryText: string): LookupResult {
  const workMatch = { ...work, isbn: null };
  if (!edition?.title) return workMatch;
  if (calculateSimilarity(edition.title, queryText) > calculateSimilarity(work.title, queryText)) {
    return { ...workMatch, title: edition.title, coverId: edition.coverId ?? work.coverId };
  }
  return { ...workMatch, coverId: work.coverId ?? edition.coverId };
}

export async function searchByKeywords(
  context: RequestContext,
  text: string,
): Promise<LookupResult[]> {
  const keywords = buildKeywords(text);
  if (keywords === '') return [];
  // Open Library rejects these values of `q` with status 422, but accepts them as `title`.
  const isInvalidAsQ = countCodePoints(keywords) < MIN_KEYWORDS_LENGTH || keywords === 'the';
  const works = await searchWorks(context, isInvalidAsQ ? { title: keywords } : { q: keywords });
  return works.map((work) => buildMatch(work, text));
}

export async function searchByTitle(
  context: RequestContext,
  query: TitleQuery,
): Promise<LookupResult[]> {
  const title = normalizeQueryText(query.title);
  const author = normalizeQueryText(query.author ?? '');
  if (title === '') return [];

  const works = await searchWorks(context, author ? { title, author } : { title });
  if (works.length > 0) return works.map((work) => buildMatch(work, title));
  // The fallback omits `author`, which matches only the spellings that the catalogue lists.
  return searchByKeywords(context, title);
}
