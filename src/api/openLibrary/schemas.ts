import { z } from 'zod';

import { collapseWhitespace } from '@/lib/text';

/** The search index stores this value as the title of an untitled work. */
const MISSING_TEXT_PLACEHOLDER = '__None__';
const COVER_URL_PATTERN = /\/b\/id\/(\d+)-/;

/** An absent or invalid value parses to null. */
function createLenientSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().catch(null);
}

/** Invalid items are omitted, so one malformed record does not discard the rest. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(createLenientSchema(itemSchema))
    .transform((items) => items.filter((item) => item !== null));
}

const textSchema = z
  .string()
  .transform((text) => collapseWhitespace(text.normalize('NFC')))
  .refine((text) => text !== '' && text !== MISSING_TEXT_PLACEHOLDER);
const textListSchema = createListSchema(textSchema)
  .transform((texts) => Array.from(new Set(texts)))
  .catch([]);
const keySchema = z.string().min(1);
// Edition records use -1 for a deleted cover.
const coverIdSchema = z.int().positive();
const coverUrlSchema = z
  .string()
  .transform((url) => Number(COVER_URL_PATTERN.exec(url)?.[1]))
  .pipe(coverIdSchema);

// Open Library reports some backend failures as status 200 with an `error` property.
const successSchema = z.object({ error: z.null().optional() });

const editionDocumentSchema = z
  .object({ title: createLenientSchema(textSchema), cover_i: createLenientSchema(coverIdSchema) })
  .transform((edition) => ({ title: edition.title, coverId: edition.cover_i }));

const workDocumentSchema = z
  .object({
    key: keySchema,
    title: createLenientSchema(textSchema),
    author_name: textListSchema,
    first_publish_year: createLenientSchema(z.int().positive()),
    cover_i: createLenientSchema(coverIdSchema),
    editions: createLenientSchema(z.object({ docs: createListSchema(editionDocumentSchema) })),
  })
  .transform((work) => {
    const edition = work.editions?.docs[0];
    return {
      workKey: work.key,
      title: work.title ?? edition?.title ?? '',
      authors: work.author_name,
      firstYear: work.first_publish_year,
      coverId: work.cover_i,
      edition,
    };
  })
  .refine((work) => work.title !== '');

/** A work from `/search.json`, with the edition that best matches the query. */
export type WorkDocument = z.output<typeof workDocumentSchema>;

export const searchResponseSchema = successSchema.extend({
  docs: createListSchema(workDocumentSchema),
});

export const editionResponseSchema = successSchema.extend({
  key: keySchema,
  title: createLenientSchema(textSchema),
  covers: createListSchema(coverIdSchema).catch([]),
  works: createListSchema(z.object({ key: keySchema })).catch([]),
});

// An uncatalogued scan has no `edition` and therefore no work key; its hit is omitted.
const fullTextHitSchema = z
  .object({
    fields: z
      .object({ meta_title: textListSchema, meta_creator: textListSchema })
      .catch({ meta_title: [], meta_creator: [] }),
    edition: z.object({
      work_key: keySchema,
      title: createLenientSchema(textSchema),
      authors: createListSchema(z.object({ name: textSchema })).catch([]),
      cover_url: createLenientSchema(coverUrlSchema),
    }),
  })
  .transform(({ fields, edition }) => ({
    workKey: edition.work_key,
    title: edition.title ?? fields.meta_title[0] ?? '',
    authors:
      edition.authors.length > 0 ? edition.authors.map(({ name }) => name) : fields.meta_creator,
    coverId: edition.cover_url,
  }))
  .refine((hit) => hit.title !== '');

/** One scan from `/search/inside.json`. */
export type FullTextHit = z.output<typeof fullTextHitSchema>;

export const fullTextResponseSchema = successSchema.extend({
  timed_out: z.boolean().catch(false),
  hits: z.object({ hits: createListSchema(fullTextHitSchema) }),
});
