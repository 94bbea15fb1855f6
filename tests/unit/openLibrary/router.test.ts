import { EDITIONS, getWorkByTitle } from '../../../dev/openLibrary/catalogue';
import { startCatalogue } from './catalogueServer';

async function fetchFromRouter(path: string) {
  const { baseUrl } = await startCatalogue();
  return fetch(`${baseUrl}${path}`);
}

describe('Open Library stand-in', () => {
  it.each(['q=it', 'q=the', 'title=emma&limit=many'])('replies 422 to %s', async (query) => {
    const response = await fetchFromRouter(`/search.json?${query}`);

    expect(response.status).toBe(422);
    expect((await response.json()).detail).toHaveLength(1);
  });

  it.each([
    ['title=MY+ANTONIA', 1],
    ['title=the+middlemarch', 0],
    ['title=middlem', 0],
    ['title=hobbit&author=J.R.R.+Tolkien', 1],
    ['title=hobbit&author=J.+R.+R.+Tolkien', 0],
    ['q=Sapiens:+A+Brief+History', 0],
    ['q=isbn:0-14-143951-3', 1],
    ['q=isbn:9781590171998', 0],
    ['q=key:(/works/OL66554W+OR+/works/OL1W)', 1],
  ])('matches %s with %i works', async (query, expectedCount) => {
    const response = await fetchFromRouter(`/search.json?${query}`);

    expect((await response.json()).docs).toHaveLength(expectedCount);
  });

  it('returns only the requested fields', async () => {
    const response = await fetchFromRouter('/search.json?title=lalka&fields=title');

    expect((await response.json()).docs).toEqual([{ title: 'The Doll' }]);
  });

  it('allows any origin to read an error response', async () => {
    const response = await fetchFromRouter('/unavailable/search.json?title=emma');

    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  });

  it('renders every cover in the catalogue', async () => {
    const { client } = await startCatalogue();
    const urls = EDITIONS.flatMap(({ cover }) => (cover ? client.getCoverUrl(cover.id, 'M') : []));

    const responses = await Promise.all(urls.map((url) => fetch(url, { method: 'HEAD' })));

    const contentTypes = responses.map((response) => response.headers.get('Content-Type'));
    expect(new Set(contentTypes)).toEqual(new Set(['image/png']));
  });

  it.each([
    ['Emma', 333],
    ['The Little Prince', 500],
    ['The Call of the Wild', 250],
  ])('renders the large cover of %s at %i × 500 pixels', async (title, expectedWidthPx) => {
    const response = await fetchFromRouter(`/b/id/${getWorkByTitle(title).coverId}-L.jpg`);

    // A PNG header stores the width at byte 16 and the height at byte 20.
    const png = Buffer.from(await response.arrayBuffer());
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([expectedWidthPx, 500]);
  });

  it.each([
    ['/b/id/1-M.jpg', 200],
    ['/b/id/1-M.jpg?default=false', 404],
  ])('replies to the missing cover %s with status %i', async (path, expectedStatus) => {
    const response = await fetchFromRouter(path);

    expect(response.status).toBe(expectedStatus);
  });
});
