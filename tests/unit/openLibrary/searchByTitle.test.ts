import { startCatalogue, startCatalogueWithDocs } from './catalogueServer';

describe('searchByTitle', () => {
  it('returns matches in server order', async () => {
    const { client } = await startCatalogue();

    const matches = await client.searchByTitle({ title: 'Pride and Prejudice' });

    expect(matches).toMatchObject([
      { title: 'Pride and Prejudice', authors: ['Jane Austen'], firstYear: 1813, isbn: null },
      { title: 'The Complete Novels', coverId: null },
      { title: 'Pride and Prejudice: A Play' },
    ]);
  });

  it('sends one request when the first search matches', async () => {
    const { client, requestUrls } = await startCatalogue();

    await client.searchByTitle({ title: 'Emma', author: 'Austen' });

    expect(requestUrls).toHaveLength(1);
  });

  it('does not request the isbn field', async () => {
    const { client, requestUrls } = await startCatalogue();

    await client.searchByTitle({ title: 'Emma' });

    expect(requestUrls[0].searchParams.get('fields')).not.toContain('isbn');
  });

  it.each(['Salt & Ash #2', '100% + 1?', 'Война и мир'])('sends all of "%s"', async (title) => {
    const { client, requestUrls } = await startCatalogue();

    await client.searchByTitle({ title });

    expect(requestUrls[0].searchParams.get('title')).toBe(title);
  });

  it('normalizes apostrophes, whitespace and invisible marks', async () => {
    const { client, requestUrls } = await startCatalogue();

    await client.searchByTitle({ title: '\u200e The  Hand\u00admaid’s Tale\n' });

    expect(requestUrls[0].searchParams.get('title')).toBe("The Handmaid's Tale");
  });

  it.each([
    [{ title: 'It' }, 'It'],
    [{ title: 'The It' }, 'It'],
    [{ title: 'It', author: 'Steven King' }, 'It'],
    [{ title: 'MOBY DICK!' }, 'Moby-Dick'],
    [{ title: 'my antonia' }, 'My Ántonia'],
    [{ title: 'The Sapiens - A Brief History' }, 'Sapiens'],
    [{ title: 'The Middlemarch' }, 'Middlemarch'],
    [{ title: 'The Hobbit', author: 'J. R. R. Tolkien' }, 'The Hobbit'],
    [{ title: 'Dune', author: ' ' }, 'Dune'],
    [{ title: 'the doll' }, 'The Doll'],
    [{ title: 'lalka' }, 'Lalka'],
    [{ title: 'odyssey' }, 'The Odyssey'],
  ])('resolves %j to "%s"', async (query, expectedTitle) => {
    const { client } = await startCatalogue();

    const matches = await client.searchByTitle(query);

    expect(matches[0].title).toBe(expectedTitle);
  });

  it.each([
    ['salt road', 'The Salt Road (Coast Trilogy, Book 2)', { title: 'The Salt Road', coverId: 1 }],
    ['salt road', 'Salt Road', { title: 'The Salt Road', coverId: 1 }],
    ['route du sel', 'La Route du sel', { title: 'La Route du sel', coverId: 2 }],
  ])('for "%s" and the edition "%s" selects %j', async (title, editionTitle, expectedMatch) => {
    const editions = { docs: [{ title: editionTitle, cover_i: 2 }] };
    const { client } = await startCatalogueWithDocs([
      { key: '/works/OL1W', title: 'The Salt Road', cover_i: 1, editions },
    ]);

    expect(await client.searchByTitle({ title })).toMatchObject([expectedMatch]);
  });

  it('returns no match after one fallback request', async () => {
    const { client, requestUrls } = await startCatalogue();

    const matches = await client.searchByTitle({ title: 'An Unwritten Book' });

    expect(matches).toEqual([]);
    expect(requestUrls).toHaveLength(2);
  });
});

describe('searchByKeywords', () => {
  it.each([
    ['MIDDLEMARCH', 'Middlemarch'],
    ['MARY SHELLEY', 'Frankenstein'],
    ['IT', 'It'],
  ])('resolves the running header "%s" to "%s"', async (text, expectedTitle) => {
    const { client } = await startCatalogue();

    const matches = await client.searchByKeywords(text);

    expect(matches[0].title).toBe(expectedTitle);
  });

  it('removes query operators and a leading article', async () => {
    const { client, requestUrls } = await startCatalogue();

    await client.searchByKeywords('THE "U.S.A." ISN’T - NOT: YET*');

    expect(requestUrls[0].searchParams.get('q')).toBe("u.s.a isn't not yet");
  });

  it('sends "the" as a title, because it is invalid as q', async () => {
    const { client, requestUrls } = await startCatalogue();

    await client.searchByKeywords('The');

    expect(requestUrls[0].searchParams.get('title')).toBe('the');
  });

  it('sends no request for text without words', async () => {
    const { client, requestUrls } = await startCatalogue();

    const matches = await client.searchByKeywords('* * *');

    expect(matches).toEqual([]);
    expect(requestUrls).toEqual([]);
  });
});
