import { getWorkByTitle } from '../../../dev/openLibrary/catalogue';
import { createJsonHandler, startCatalogue } from './catalogueServer';

const UNINDEXED_ISBN = '9781590171998';
const UNKNOWN_ISBN = '9780804429573';

describe('searchByIsbn', () => {
  it('sends one request when the search index has the ISBN', async () => {
    const { client, requestUrls } = await startCatalogue();

    await client.searchByIsbn('9780141439518');

    expect(requestUrls.map((url) => url.searchParams.get('q'))).toEqual(['isbn:9780141439518']);
  });

  it("returns the edition's title and cover with the scanned ISBN", async () => {
    const { client } = await startCatalogue();
    const work = getWorkByTitle('The Doll');

    const matches = await client.searchByIsbn('9788300000012');

    expect(matches).toEqual([
      {
        title: 'Lalka',
        authors: ['Bolesław Prus'],
        firstYear: 1890,
        coverId: work.editions[1].cover?.id,
        workKey: work.key,
        isbn: '9788300000012',
      },
    ]);
  });

  it('combines the ISBN endpoint and the work when the edition is not indexed', async () => {
    const { client } = await startCatalogue();
    const work = getWorkByTitle('Stoner');

    const matches = await client.searchByIsbn(UNINDEXED_ISBN);

    expect(matches).toEqual([
      {
        title: 'Stoner',
        authors: ['John Williams'],
        firstYear: 1965,
        coverId: work.editions[1].cover?.id,
        workKey: work.key,
        isbn: UNINDEXED_ISBN,
      },
    ]);
  });

  it.each([
    ['no work', {}, { workKey: '/books/OL1M', authors: [], firstYear: null, coverId: null }],
    ['an unindexed work', { works: [{ key: '/works/OL1W' }] }, { workKey: '/works/OL1W' }],
    ['a deleted cover', { covers: [-1, 7] }, { coverId: 7 }],
  ])('reads an edition record with %s', async (_description, fields, expectedMatch) => {
    const edition = { key: '/books/OL1M', title: 'Salt', ...fields };
    const { client } = await startCatalogue({
      routes: { '/isbn/:isbn.json': createJsonHandler(edition) },
    });

    expect(await client.searchByIsbn(UNKNOWN_ISBN)).toMatchObject([expectedMatch]);
  });

  it('returns no match when the ISBN endpoint replies 404', async () => {
    const { client } = await startCatalogue();

    expect(await client.searchByIsbn(UNKNOWN_ISBN)).toEqual([]);
  });

  it('rejects when the ISBN endpoint replies 500', async () => {
    const { client } = await startCatalogue({
      routes: { '/isbn/:isbn.json': (_request, response) => void response.sendStatus(500) },
    });

    const lookup = client.searchByIsbn(UNKNOWN_ISBN);

    await expect(lookup).rejects.toMatchObject({ name: 'CatalogueError' });
  });
});
