import { z } from 'zod';

import { normalizeSearchText } from '@/lib/searchText';
import { isBlank } from '@/lib/text';

import { createSingleLineSchema } from './textField';

export const MAX_TITLE_LENGTH = 300;
export const MAX_AUTHOR_LENGTH = 200;

/** The two fields that a reader types. An empty `author` means that there is none. */
export const bookFieldsSchema = z.object({
  title: createSingleLineSchema(MAX_TITLE_LENGTH).refine(
    (title) => !isBlank(title),
    "Enter the book's title",
  ),
  author: createSingleLineSchema(MAX_AUTHOR_LENGTH),
});
export type BookFields = z.infer<typeof bookFieldsSchema>;

export const bookSchema = z.object({
  title: bookFieldsSchema.shape.title,
  author: bookFieldsSchema.shape.author.nullable(),
  isbn: z.string().nullable(),
  olWorkKey: z.string().nullable(),
  coverId: z.int().positive().nullable(),
  source: z.enum(['photo', 'barcode', 'typed', 'manual']),
});
export type Book = z.infer<typeof bookSchema>;

/** The normalized title and author, for duplicate detection and search. The database stores it. */
export function getBookKey({ title, author }: Pick<Book, 'title' | 'author'>): string {
  return `${normalizeSearchText(title)}/${normalizeSearchText(author ?? '')}`;
}
