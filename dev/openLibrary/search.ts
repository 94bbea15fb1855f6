import { z } from 'zod';

import { type Edition, hasIsbn, type Work, WORKS } from './catalogue';
import { tokenizeText } from './tokenize';

export const searchParametersSchema = z.object({
  q: z
    .string()
    .trim()
    .refine((q) => q === '' || q.length >= 3, 'Query must have at least 3 characters')
    .refine((q) => q.toLowerCase() !== 'the', 'Query must not be "the"')
    .default(''),
  title: z.string().default(''),
  author: z.string().default(''),
  fields: z.string().default('key,title,author_name,first_publish_year,cover_i,edition_count'),
  limit: z.coerce.number().int().nonnegative().default(100),
});

type SearchParameters = z.output<typeof searchParametersSchema>;

/** Solr reads a colon, a spaced hyphen and NOT in `q` as operators, so such titles find nothing. */
const OPERATOR_PATTERN = /:|\s-|\bNOT\b/;

function containsAllWords(fieldValues: string[], query: string): boolean {
  const fieldTokens = fieldValues.flatMap(tokenizeText);
  const queryTokens = tokenizeText(query);
  return queryTokens.length > 0 && queryTokens.every((token) => fieldTokens.includes(token));
}

function listTitles(work: Work, edition: Edition): string[] {
  return [work.title, work.subtitle, edition.title];
}

function listAuthorNames(work: Work): string[] {
  return [work.author, ...work.authorAliases];
}

function matchesQuery(work: Work, edition: Edition, q: string): boolean {
  const [, field, value = ''] = /^(isbn|key|title):\(?(.*?)\)?$/.exec(q) ?? [];
  if (field === 'isbn') return hasIsbn(edition, value);
  if (field === 'key') return value.split(' OR ').includes(work.key);
  if (field === 'title') return containsAllWords(listTitles(work, edition), value);
  if (OPERATOR_PATTERN.test(q)) return false;
  if (hasIsbn(edition, q)) return true;
  return containsAllWords([...listTitles(work, edition), ...listAuthorNames(work)], q);
}

function findMatchingEditions(work: Work, { q, title, author }: SearchParameters): Edition[] {
  if (!q && !title && !author) return [];
  if (author && !containsAllWords(listAuthorNames(work), author)) return [];
  return work.editions
    .filter((edition) => edition.isIndexed)
    .filter((edition) => !title || containsAllWords(listTitles(work, edition), title))
    .filter((edition) => !q || matchesQuery(work, edition, q));
}

function selectFields(record: object, fields: string[], prefix = ''): object {
  return Object.fromEntries(
    Object.entries(record).filter(([name]) => fields.includes(prefix + name)),
  );
}

function buildResultPage(docs: object[], limit: number): object {
  return { numFound: docs.length, start: 0, numFoundExact: true, docs: docs.slice(0, limit) };
}

function buildWorkDocument(work: Work, editions: Edition[], fields: string[]): object {
  const editionDocuments = editions.map(({ key, title, cover }) =>
    selectFields({ key, title, cover_i: cover?.id }, fields, 'editions.'),
  );
  const workDocument = {
    key: work.key,
    title: work.title,
    author_name: [work.author],
    first_publish_year: work.firstYear,
    cover_i: work.coverId,
    edition_count: work.editions.length,
    editions: fields.includes('key') ? buildResultPage(editionDocuments, 1) : undefined,
  };
  return selectFields(workDocument, fields);
}

/** Builds the body of `/search.json`. */
export function searchWorks(parameters: SearchParameters): object {
  const fields = parameters.fields.split(',');
  const docs = WORKS.flatMap((work) => {
    const editions = findMatchingEditions(work, parameters);
    return editions.length > 0 ? [buildWorkDocument(work, editions, fields)] : [];
  });
  return {
    ...buildResultPage(docs, parameters.limit),
    num_found: docs.length,
    q: parameters.q,
    offset: null,
  };
}
