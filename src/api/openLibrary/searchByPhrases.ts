import type { LookupResult } from '@/domain/lookupResult';
import { raceTimeout } from '@/lib/timeout';
import { CatalogueError } from '@/services/openLibrary';

import { parseResponse, type RequestContext, sendRequest } from './http';
import { normalizeQueryText } from './queryText';
import { type FullTextHit, fullTextResponseSchema, type WorkDocument } from './schemas';
import { MAX_MATCH_COUNT, searchWorksByKeys } from './searchWorks';

const MAX_PHRASE_COUNT = 2;
const MAX_HIT_COUNT = 20;
/** The fraction of the lookup's remaining time that the request for the hits' works may take. */
const WORKS_TIMEOUT_RATIO = 0.5;
// A quotation mark would end the quoted phrase, and a backslash would escape its closing quote.
const PHRASE_SYNTAX_PATTERN = /["“”\\]/g;

async function fetchHits(context: RequestContext, phrases: string[]): Promise<FullTextHit[]> {
  const response = await sendRequest(context, '/search/inside.json', {
    q: phrases.map((phrase) => `"${phrase}"`).join(' '),
    limit: String(MAX_HIT_COUNT),
    facets: 'false',
  });
  const body = await parseResponse(response, fullTextResponseSchema);
  if (body.timed_out && body.hits.hits.length === 0) throw new CatalogueError('timeout');
  return body.hits.hits;
}

async function fetchHitsWithFallback(
  context: RequestContext,
  phrases: string[],
): Promise<FullTextHit[]> {
  const hits = await fetchHits(context, phrases);
  if (hits.length > 0 || phrases.length === 1) return hits;
  // Every phrase is required, so one misrecognized word in either phrase yields no hit.
  const hitLists = await Promise.all(phrases.map((phrase) => fetchHits(context, [phrase])));
  return hitLists.flat();
}

/** Keeps each work's first hit. A book usually has more scans than an anthology that quotes it. */
function rankWorksByScanCount(hits: FullTextHit[]): FullTextHit[] {
  const groups = new Map<string, { firstHit: FullTextHit; scanCount: number }>();
  for (const hit of hits) {
    const { firstHit, scanCount } = groups.get(hit.workKey) ?? { firstHit: hit, scanCount: 0 };
    groups.set(hit.workKey, { firstHit, scanCount: scanCount + 1 });
  }
  return Array.from(groups.values())
    .sort((first, second) => second.scanCount - first.scanCount)
    .map((group) => group.firstHit);
}

/** `hits` already identify the books, so a failure or a timeout resolves to an empty array. */
function fetchOptionalWorks(context: RequestContext, hits: FullTextHit[]): Promise<WorkDocument[]> {
  const workKeys = hits.map((hit) => hit.workKey);
  const timeoutMs = WORKS_TIMEOUT_RATIO * (context.deadlineMs - Date.now());
  return raceTimeout(searchWorksByKeys(context, workKeys), timeoutMs).catch(() => []);
}

/** Keeps the scan's title, which is in the language of the page. */
function buildMatch(hit: FullTextHit, works: WorkDocument[]): LookupResult {
  const work = works.find(({ workKey }) => workKey === hit.workKey);
  return {
    ...hit,
    authors: work?.authors.length ? work.authors : hit.authors,
    firstYear: work?.firstYear ?? null,
    coverId: work?.coverId ?? hit.coverId,
    isbn: null,
  };
}

export async function searchByPhrases(
  context: RequestContext,
  phrases: string[],
): Promise<LookupResult[]> {
  const normalizedPhrases = phrases
    .map((phrase) => normalizeQueryText(phrase.replace(PHRASE_SYNTAX_PATTERN, ' ')))
    .filter((phrase) => phrase !== '')
    .slice(0, MAX_PHRASE_COUNT);
  if (normalizedPhrases.length === 0) return [];

  const hits = await fetchHitsWithFallback(context, normalizedPhrases);
  const topHits = rankWorksByScanCount(hits).slice(0, MAX_MATCH_COUNT);
  const works = await fetchOptionalWorks(context, topHits);
  return topHits.map((hit) => buildMatch(hit, works));
}
