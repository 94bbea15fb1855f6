import express from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';

import { createOpenLibraryRouter } from '../../../dev/openLibrary/router';

export const SHORT_LOOKUP_TIMEOUT_MS = 1500;

export interface RecordedRequest {
  url: URL;
  /** The decoded URL and the headers. The client sends no request body. */
  content: string;
  method: string;
  isClosed: boolean;
}

/** The Open Library stand-in on a loopback port, with the requests of the current test. */
export const catalogueServer = { url: '', requests: [] as RecordedRequest[] };

let server: Server;

beforeAll(async () => {
  server = express()
    .use(({ url: path, headers, method }, response, next) => {
      const url = new URL(path, catalogueServer.url);
      const content = JSON.stringify([url.pathname, [...url.searchParams], headers]);
      const request = { url, content, method, isClosed: false };
      catalogueServer.requests.push(request);
      response.on('close', () => (request.isClosed = true));
      next();
    })
    .use(createOpenLibraryRouter({ fullTextDelayMs: 2 * SHORT_LOOKUP_TIMEOUT_MS }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  catalogueServer.url = `http://127.0.0.1:${server.address().port}`;
});

beforeEach(() => {
  catalogueServer.requests = [];
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});
