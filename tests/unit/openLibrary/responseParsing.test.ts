import { startCatalogueWithDocs } from './catalogueServer';

const WORK = { key: '/works/OL1W', title: 'Salt' };

async function searchDocs(docs: unknown[]) {
  const { client } = await startCatalogueWithDocs(docs);
  return client.searchByTitle({ title: 'Salt' });
}

describe('search response parsing', () => {
  it.each([
    ['absent', {}],
    ['invalid', { author_name: 7, first_publish_year: 'unknown', cover_i: -1, editions: [] }],
  ])('tolerates %s optional fields', async (_description, fields) => {
    const matches = await searchDocs([{ ...WORK, ...fields }]);

    expect(matches).toEqual([
      { title: 'Salt', authors: [], firstYear: null, coverId: null, workKey: WORK.key, isbn: null },
    ]);
  });

  it('omits malformed and untitled records and keeps the rest', async () => {
    const untitledWork = { key: '/works/OL2W', title: '__None__' };

    const matches = await searchDocs([null, { title: 'No key' }, untitledWork, WORK]);

    expect(matches).toMatchObject([{ workKey: WORK.key }]);
  });

  it('omits invalid and repeated author names', async () => {
    const matches = await searchDocs([{ ...WORK, author_name: ['Ada Reed', null, 'Ada Reed'] }]);

    expect(matches[0].authors).toEqual(['Ada Reed']);
  });

  it('normalizes text to NFC', async () => {
    const matches = await searchDocs([{ ...WORK, title: 'An\u0303o', author_name: ['Zoe\u0308'] }]);

    expect(matches).toMatchObject([{ title: 'A\u00f1o', authors: ['Zo\u00eb'] }]);
  });

  it('merges works with the same normalized title and first author', async () => {
    const matches = await searchDocs([
      { ...WORK, author_name: ['A.B. Réed'], first_publish_year: 1950 },
      { key: '/works/OL2W', title: 'SALT.', author_name: ['Reed, A. B.', 'Editor'], cover_i: 9 },
    ]);

    expect(matches).toMatchObject([{ workKey: WORK.key, firstYear: 1950, coverId: 9 }]);
  });

  it('keeps works with the same title and different authors', async () => {
    const matches = await searchDocs([
      { ...WORK, author_name: ['山田花子'] },
      { key: '/works/OL2W', title: 'Salt', author_name: ['鈴木一郎'] },
    ]);

    expect(matches).toHaveLength(2);
  });

  it('returns at most five matches', async () => {
    const docs = Array.from({ length: 8 }, (_, index) => ({
      key: `/works/OL${index}W`,
      title: `Salt ${index}`,
    }));

    expect(await searchDocs(docs)).toHaveLength(5);
  });
});
