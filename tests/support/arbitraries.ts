import fc from 'fast-check';

import { bookFieldsSchema } from '@/domain/book';
import { endingSchema } from '@/domain/ending';

/** A small set with duplicates and preset labels, so that collisions are frequent. */
export const labelArbitrary = fc.constantFrom(
  'Haunted',
  'hopeful',
  'Тоска',
  'тоска',
  'Żal',
  'Zal',
  "It's over",
  'Wistful',
  'Awed',
  '物の哀れ',
);

const EDGE_CASE_TEXTS = [
  "'); DROP TABLE endings; --",
  '{"a":1}',
  '[1]',
  '1984',
  'null',
  '"\\',
  '100%_?',
];

function createTextArbitrary(schema) {
  return fc
    .oneof(
      fc.string({ unit: 'grapheme', maxLength: 40 }),
      fc.constantFrom(...EDGE_CASE_TEXTS, 'a\n\n  b'),
    )
    .map((text) => schema.safeParse(text).data)
    .filter((text) => text !== undefined);
}

/** A valid draft without its `id` and `feelingIds`. */
export const contentArbitrary = fc.record(
  {
    book: fc.record(
      {
        title: createTextArbitrary(bookFieldsSchema.shape.title),
        author: fc.option(createTextArbitrary(bookFieldsSchema.shape.author)),
        isbn: fc.constantFrom(null, '9780141439518'),
        olWorkKey: fc.constantFrom(null, '/works/OL1W'),
        coverId: fc.option(fc.integer({ min: 1 })),
        source: fc.constantFrom('photo', 'barcode', 'typed', 'manual'),
      },
      { noNullPrototype: true },
    ),
    closingLine: createTextArbitrary(endingSchema.shape.closingLine),
    finishedOn: fc.constantFrom('1999-12-31', '2024-02-29', '2024-03-01'),
  },
  { noNullPrototype: true },
);
