import {
  type Book,
  type BookFields,
  bookFieldsSchema,
  MAX_AUTHOR_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/domain/book';
import type { LookupContext, LookupQuery } from '@/domain/lookupQuery';
import type { LookupResult } from '@/domain/lookupResult';
import { truncateText } from '@/lib/text';

import { isMistypedIsbn, parseIsbn } from './isbn';

const MAX_QUOTED_QUERY_LENGTH = 60;

export const typedQuerySchema = bookFieldsSchema.refine(({ title }) => !isMistypedIsbn(title), {
  path: ['title'],
  error: "That ISBN doesn't add up. Check its digits, or type the title",
});

export function createTypedQuery(fields: BookFields): LookupQuery {
  const isbn = parseIsbn(fields.title);
  return isbn === null
    ? { type: 'title', source: 'typed', ...fields }
    : { type: 'isbn', source: 'typed', isbn };
}

export function describeQuery(query: LookupQuery): string {
  switch (query.type) {
    case 'isbn':
      return `ISBN ${query.isbn}`;
    case 'title':
      return `“${truncateText(query.title, MAX_QUOTED_QUERY_LENGTH)}”`;
    case 'page':
      return 'the page you photographed';
  }
}

/** Returns the text of `query` that prefills manual entry. */
export function getQueryFields(query: LookupQuery): BookFields {
  if (query.type === 'title') return { title: query.title, author: query.author };
  return { title: query.type === 'page' ? (query.runningHeader ?? '') : '', author: '' };
}

export function createMatchedBook(
  match: LookupResult,
  query: LookupQuery,
  context: LookupContext,
): Book {
  return {
    title: truncateText(match.title, MAX_TITLE_LENGTH),
    author: truncateText(match.authors.join(', '), MAX_AUTHOR_LENGTH) || null,
    isbn: match.isbn ?? context.unmatchedIsbn ?? null,
    olWorkKey: match.workKey,
    coverId: match.coverId,
    source: query.source,
  };
}

export function createManualBook({ title, author }: BookFields, context: LookupContext): Book {
  return {
    title,
    author: author || null,
    isbn: context.unmatchedIsbn ?? null,
    olWorkKey: null,
    coverId: null,
    source: 'manual',
  };
}
