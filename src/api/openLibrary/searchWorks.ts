import { parseResponse, type RequestContext, sendRequest } from './http';
import { searchResponseSchema, type WorkDocument } from './schemas';

export const MAX_MATCH_COUNT = 5;

// `isbn` is omitted: it lists every edition's ISBN, which is about 90 KB for a classic.
const SEARCH_FIELDS = [
  'key',
  'title',
  'author_name',
  'first_publish_year',
  'cover_i',
  'edition_count',
  'editions',
  'editions.key',
  'editions.title',
  'editions.cover_i',
];

export async function searchWorks(
  context: RequestContext,
  parameters: Record<string, string>,
): Promise<WorkDocument[]> {
  const response = await sendRequest(context, '/search.json', {
    ...parameters,
    limit: String(MAX_MATCH_COUNT),
    fields: SEARCH_FIELDS.join(','),
  });
  const { docs } = await parseResponse(response, searchResponseSchema);
  return docs;
}

/** Ignores `/books/` keys, which identify editions that belong to no work. */
export async function searchWorksByKeys(
  context: RequestContext,
  keys: string[],
): Promise<WorkDocument[]> {
  const workKeys = keys.filter((key) => key.startsWith('/works/'));
  if (workKeys.length === 0) return [];
  const keyExpression = workKeys.join(' OR ');
  const q = workKeys.length === 1 ? `key:${keyExpression}` : `key:(${keyExpression})`;
  return searchWorks(context, { q });
}
