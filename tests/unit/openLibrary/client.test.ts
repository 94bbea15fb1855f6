import type { RequestHandler } from 'express';
import { once } from 'node:events';

import { createOpenLibraryClient } from '@/api/openLibrary/client';

import { createJsonHandler, startCatalogue } from './catalogueServer';

const QUERY = { title: 'Emma' };

afterEach(() => {
  jest.useRealTimers();
});

describe('catalogue failures', () => {
  it.each([
    [503, '/unavailable'],
    [429, '/rate-limited'],
  ])('rejects status %i with code invalid-response', async (_status, pathPrefix) => {
    const { client } = await startCatalogue({ pathPrefix });

    const lookup = client.searchByTitle(QUERY);

    await expect(lookup).rejects.toMatchObject({
      name: 'CatalogueError',
      code: 'invalid-response',
    });
  });

  it.each<[string, string, RequestHandler]>([
    ['HTML', 'invalid-response', (_request, response) => void response.send('<p>Sign in</p>')],
    ['an error with status 200', 'invalid-response', createJsonHandler({ error: 'x', docs: [] })],
    ['a body without docs', 'invalid-response', createJsonHandler({})],
    ['a closed connection', 'network', (request) => void request.socket.destroy()],
  ])('rejects %s with code %s', async (_description, code, handler) => {
    const { client } = await startCatalogue({ routes: { '/search.json': handler } });

    const lookup = client.searchByTitle(QUERY);

    await expect(lookup).rejects.toMatchObject({ name: 'CatalogueError', code });
  });
});

describe('timeout', () => {
  it('rejects when the server never replies', async () => {
    const { client } = await startCatalogue({ pathPrefix: '/timeout', timeoutMs: 20 });

    await expect(client.searchByTitle(QUERY)).rejects.toMatchObject({ code: 'timeout' });
  });

  it('rejects when the response body never ends', async () => {
    const { client } = await startCatalogue({
      routes: { '/search.json': (_request, response) => void response.write('{"docs":[') },
      timeoutMs: 100,
    });

    await expect(client.searchByTitle(QUERY)).rejects.toMatchObject({ code: 'timeout' });
  });

  it('allows 8 seconds in total for the first request and its fallback', async () => {
    const { client, server } = await startCatalogue({ pathPrefix: '/timeout' });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const lookup = client.searchByTitle(QUERY);
    const [, firstResponse] = await once(server, 'request');

    jest.advanceTimersByTime(7999);
    firstResponse.end('{"docs":[]}');
    await once(server, 'request');
    jest.advanceTimersByTime(1);

    await expect(lookup).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('cancellation', () => {
  async function startPendingLookup() {
    const { client, server } = await startCatalogue({ pathPrefix: '/timeout' });
    const controller = new AbortController();
    const lookup = client.searchByTitle(QUERY, controller.signal);
    const [, response] = await once(server, 'request');
    return { controller, lookup, response };
  }

  it('rejects with AbortError', async () => {
    const { controller, lookup } = await startPendingLookup();

    controller.abort();

    await expect(lookup).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('closes the request', async () => {
    const { controller, lookup, response } = await startPendingLookup();

    controller.abort();
    await Promise.allSettled([lookup, once(response, 'close')]);

    expect(response.destroyed).toBe(true);
  });

  it('sends no request when the signal is already aborted', async () => {
    const { client, requestUrls } = await startCatalogue();

    const lookup = client.searchByTitle(QUERY, AbortSignal.abort());

    await expect(lookup).rejects.toMatchObject({ name: 'AbortError' });
    expect(requestUrls).toEqual([]);
  });
});

describe('options', () => {
  it('sends the configured headers', async () => {
    const { client, server } = await startCatalogue({ headers: { 'User-Agent': 'Lastleaf/1.0' } });

    const [[request]] = await Promise.all([once(server, 'request'), client.searchByTitle(QUERY)]);

    expect(request.headers['user-agent']).toBe('Lastleaf/1.0');
  });

  it('builds cover URLs for the Open Library covers host by default', () => {
    const client = createOpenLibraryClient({ baseUrl: 'http://127.0.0.1' });

    const url = client.getCoverUrl(42, 'L');

    expect(url).toBe('https://covers.openlibrary.org/b/id/42-L.jpg?default=false');
  });
});
