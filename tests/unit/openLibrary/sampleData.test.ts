import { parseIsbn } from '@/features/lookup/isbn';

import { EDITIONS, WORKS } from '../../../dev/openLibrary/catalogue';
import { SAMPLE_ENDINGS } from '../../../dev/samples/sampleEndings';

const ISBNS = EDITIONS.flatMap((edition) => edition.isbn ?? []);

describe('sample data', () => {
  it('has only valid ISBNs', () => {
    expect(ISBNS.map(parseIsbn)).toEqual(ISBNS);
  });

  it('has unique keys, ISBNs and cover IDs', () => {
    const keys = [...WORKS, ...EDITIONS].map((record) => record.key);
    const coverIds = EDITIONS.flatMap((edition) => edition.cover?.id ?? []);

    const identifiers = [...keys, ...ISBNS, ...coverIds];

    expect(new Set(identifiers).size).toBe(identifiers.length);
  });

  it('has a different catalogue work for each sample ending', () => {
    const workKeys = new Set(SAMPLE_ENDINGS.map((ending) => ending.olWorkKey));

    expect(workKeys.size).toBe(SAMPLE_ENDINGS.length);
  });
});
