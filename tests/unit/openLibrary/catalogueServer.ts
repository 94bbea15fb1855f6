import express, { type RequestHandler } from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createOpenLibraryClient, type OpenLibraryClientOptions } from '@/api/openLibrary/client';

import { createOpenLibraryRouter } from '../../../dev/openLibrary/router';

interface CatalogueOptions extends Pick<OpenLibraryClientOptions, 'headers' | 'timeoutMs'> {
  /** Handlers by path. The stand-in serves every other path. */
  routes?: Record<string, RequestHandler>;
  pathPrefix?: string;
  fullTextDelayMs?: number;
}

const servers: Server[] = [];

afterEach(async () => {
  for (const server of servers.splice(0)) {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }
});

/** Starts a loopback server that is closed after the test, and a client for it. */
export async function startCatalogue({
  routes = {},
  pathPrefix = '',
  fullTextDelayMs,
  ...clientOptions
}: CatalogueOptions = {}) {
  const requestUrls: URL[] = [];
  const app = express().use((request, _response, next) => {
    requestUrls.push(new URL(request.url, 'http://127.0.0.1'));
    next();
  });
  Object.entries(routes).forEach(([path, handler]) => app.get(path, handler));
  app.use(createOpenLibraryRouter({ fullTextDelayMs }));

  const server = app.listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}${pathPrefix}`;
  const client = createOpenLibraryClient({ baseUrl, coversBaseUrl: baseUrl, ...clientOptions });
  return { baseUrl, client, requestUrls, server };
}

export function createJsonHandler(body: unknown): RequestHandler {
  return (_request, response) => void response.json(body);
}

/** Starts a catalogue in which every `/search.json` request returns `docs`. */
export function startCatalogueWithDocs(docs: unknown[]) {
  return startCatalogue({ routes: { '/search.json': createJsonHandler({ docs }) } });
}
