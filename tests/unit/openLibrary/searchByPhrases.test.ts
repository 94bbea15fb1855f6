import { createJsonHandler, startCatalogue } from './catalogueServer';

const PHRASES = ['I shall ascend my funeral pile triumphantly', 'my ashes will be swept into the'];

function buildHit(workNumber: number) {
  return { edition: { work_key: `/works/OL${workNumber}W`, title: `Volume ${workNumber}` } };
}

function startCatalogueWithFullTextBody(body: unknown) {
  return startCatalogue({ routes: { '/search/inside.json': createJsonHandler(body) } });
}

describe('searchByPhrases', () => {
  it('groups the scans of one work and adds its first publication year', async () => {
    const { client } = await startCatalogue();

    const matches = await client.searchByPhrases(['Cyrus broke the strength, spent itself in']);

    expect(matches).toMatchObject([
      { title: 'Middlemarch', authors: ['George Eliot'], firstYear: 1871, isbn: null },
    ]);
  });

  it('sends at most two quoted phrases without inner quotation marks', async () => {
    const { client, requestUrls } = await startCatalogue();

    await client.searchByPhrases(['she said "go home"', ' ', 'the tide\\', 'a third phrase']);

    expect(requestUrls[0].searchParams.get('q')).toBe('"she said go home" "the tide"');
  });

  it('finds the book when one phrase has a recognition error', async () => {
    const { client } = await startCatalogue();

    const matches = await client.searchByPhrases(['I shall ascend rny funeral pile', PHRASES[1]]);

    expect(matches).toMatchObject([{ title: 'Frankenstein' }]);
  });

  it('sends no request without phrases', async () => {
    const { client, requestUrls } = await startCatalogue();

    const matches = await client.searchByPhrases([]);

    expect(matches).toEqual([]);
    expect(requestUrls).toEqual([]);
  });

  it('sorts works by scan count, then by server order', async () => {
    const hits = [1, 2, 3, 3].map(buildHit);
    const { client } = await startCatalogueWithFullTextBody({ hits: { hits } });

    const matches = await client.searchByPhrases(PHRASES);

    expect(matches.map((match) => match.title)).toEqual(['Volume 3', 'Volume 1', 'Volume 2']);
  });

  it('omits uncatalogued scans', async () => {
    const hits = [{ fields: { meta_title: ['Pamphlet'] } }, buildHit(1)];
    const { client } = await startCatalogueWithFullTextBody({ hits: { hits } });

    expect(await client.searchByPhrases(PHRASES)).toMatchObject([{ title: 'Volume 1' }]);
  });

  it("uses the scan's metadata when the edition has no title or author name", async () => {
    const hit = {
      fields: { meta_title: ['Salt'], meta_creator: ['Ada Reed'] },
      edition: { work_key: '/books/OL1M', title: null, authors: [{ name: null }] },
    };
    const { client } = await startCatalogueWithFullTextBody({ hits: { hits: [hit] } });

    const matches = await client.searchByPhrases(PHRASES);

    expect(matches).toMatchObject([{ title: 'Salt', authors: ['Ada Reed'], coverId: null }]);
  });

  it('keeps the hits when the request for their works fails', async () => {
    const { client } = await startCatalogue({
      routes: { '/search.json': (_request, response) => void response.sendStatus(429) },
    });

    expect(await client.searchByPhrases(PHRASES)).toMatchObject([
      { title: 'Frankenstein', firstYear: null, coverId: expect.any(Number) },
    ]);
  });

  it('keeps the hits when the request for their works gets no response', async () => {
    const { client } = await startCatalogue({ routes: { '/search.json': () => undefined } });

    expect(await client.searchByPhrases(PHRASES)).toMatchObject([
      { title: 'Frankenstein', firstYear: null },
    ]);
  });

  it.each([
    [{ error: 'Backend failure' }, 'invalid-response'],
    [{ timed_out: true, hits: { hits: [] } }, 'timeout'],
  ])('rejects the body %j with code %s', async (body, code) => {
    const { client } = await startCatalogueWithFullTextBody(body);

    await expect(client.searchByPhrases(PHRASES)).rejects.toMatchObject({ code });
  });

  it("applies the client's timeout by default", async () => {
    const { client } = await startCatalogue({ pathPrefix: '/slow-full-text', timeoutMs: 10 });

    await expect(client.searchByPhrases(PHRASES)).rejects.toMatchObject({ code: 'timeout' });
  });

  it('waits for a slow response when timeoutMs is overridden', async () => {
    const options = { pathPrefix: '/slow-full-text', fullTextDelayMs: 50, timeoutMs: 10 };
    const { client } = await startCatalogue(options);

    const matches = await client.searchByPhrases(PHRASES, undefined, 45_000);

    expect(matches).toMatchObject([{ title: 'Frankenstein' }]);
  });
});
