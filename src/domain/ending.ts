import { z } from 'zod';

import type { CalendarDate } from '@/lib/dates';
import { countCodePoints, isBlank } from '@/lib/text';

import { type Book, bookSchema } from './book';
import { removeControlCharacters } from './textField';

export const MAX_CLOSING_LINE_LENGTH = 2000;
export const MAX_FEELING_COUNT = 5;

/** Unifies line breaks and trims the ends. The indent of a first verse line is preserved. */
export function normalizeClosingLine(text: string): string {
  const lines = removeControlCharacters(text)
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/^\s*\n/, '')
    .trimEnd()
    .normalize('NFC');
  return lines.includes('\n') ? lines : lines.trimStart();
}

/** Converts to UTC with milliseconds, because the shelf sorts instants as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

export const endingSchema = z.object({
  id: z.uuid(),
  book: bookSchema,
  closingLine: z
    .string()
    .overwrite(normalizeClosingLine)
    .refine(
      (text) => !isBlank(text) && countCodePoints(text) <= MAX_CLOSING_LINE_LENGTH,
      `closingLine must have 1-${MAX_CLOSING_LINE_LENGTH} code points`,
    ),
  /** In the order of selection. The first one colors the spine's band. */
  feelingIds: z.array(z.uuid()).min(1).max(MAX_FEELING_COUNT),
  finishedOn: z.iso.date(),
  savedAt: instantSchema,
  updatedAt: instantSchema,
});
export type Ending = z.infer<typeof endingSchema>;

/** The editor's unvalidated content. `id` is that of the ending which saving creates or updates. */
export const draftSchema = endingSchema
  .pick({ id: true, book: true, finishedOn: true })
  .extend({ closingLine: z.string(), feelingIds: z.array(z.uuid()) });
export type Draft = z.infer<typeof draftSchema>;

/** What the shelf needs of an ending. It has no closing line. */
export interface EndingSummary extends Pick<Book, 'title' | 'author' | 'coverId'> {
  id: string;
  bookKey: string;
  finishedOn: CalendarDate;
  feelingIds: string[];
}
