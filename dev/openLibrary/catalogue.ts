// The browser preview imports this module, so it uses no Node API.
import { z } from 'zod';

import workRecords from './works.json';

const coverSchema = z.object({
  id: z.int().positive(),
  /** A file name in covers/templates, without the extension. */
  template: z.string(),
  /** A key of covers/palettes.json. */
  palette: z.string(),
  format: z.enum(['standard', 'square', 'narrow']).default('standard'),
});

const editionSchema = z.object({
  key: z.string(),
  /** Defaults to the work's title. */
  title: z.string().optional(),
  isbn: z.string().optional(),
  cover: coverSchema.optional(),
  /** False when the search index lacks the edition and only the ISBN endpoint returns it. */
  isIndexed: z.boolean().default(true),
});

const workSchema = z
  .object({
    key: z.string(),
    title: z.string(),
    subtitle: z.string().default(''),
    author: z.string(),
    authorAliases: z.array(z.string()).default([]),
    firstYear: z.int(),
    editions: z.array(editionSchema).min(1),
  })
  .transform((work) => ({
    ...work,
    coverId: work.editions[0]?.cover?.id,
    editions: work.editions.map((edition) => ({
      ...edition,
      title: edition.title ?? work.title,
      author: work.author,
      workKey: work.key,
    })),
  }));

export type Cover = z.output<typeof coverSchema>;
export type Work = z.output<typeof workSchema>;
export type Edition = Work['editions'][number];

/** In descending order of popularity, which is also the order of search results. */
export const WORKS: Work[] = z.array(workSchema).parse(workRecords);

export const EDITIONS: Edition[] = WORKS.flatMap((work) => work.editions);

export function getWorkByTitle(title: string): Work {
  const work = WORKS.find((candidate) => candidate.title === title);
  if (!work) throw new RangeError(`works.json has no work with title="${title}"`);
  return work;
}

/** Accepts either ISBN form. Like Open Library, it does not validate the check digit. */
export function hasIsbn(edition: Edition, isbn: string): boolean {
  const digits = isbn.replaceAll('-', '');
  if (digits.length === 10) return edition.isbn?.slice(0, -1) === `978${digits.slice(0, -1)}`;
  return edition.isbn === digits;
}
