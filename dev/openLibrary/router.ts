import { type RequestHandler, Router } from 'express';

import { createEndpointRouter } from './endpoints';

const DEFAULT_FULL_TEXT_DELAY_MS = 12_000;

interface OpenLibraryRouterOptions {
  /** The latency of full-text search under `/slow-full-text`. */
  fullTextDelayMs?: number;
}

function createDelayMiddleware(delayMs: number): RequestHandler {
  return (_request, response, next) => {
    const timer = setTimeout(next, delayMs);
    response.on('close', () => clearTimeout(timer));
  };
}

/**
 * A stand-in for openlibrary.org and covers.openlibrary.org. A client selects a failure mode by
 * appending `/timeout`, `/unavailable`, `/rate-limited` or `/slow-full-text` to its base URL.
 */
export function createOpenLibraryRouter({
  fullTextDelayMs = DEFAULT_FULL_TEXT_DELAY_MS,
}: OpenLibraryRouterOptions = {}): Router {
  const endpointRouter = createEndpointRouter();
  const router = Router();

  router.use((_request, response, next) => {
    response.set('Access-Control-Allow-Origin', '*');
    next();
  });
  router.use('/timeout', () => {
    // The request stays open until the client closes it.
  });
  router.use('/unavailable', (_request, response) => {
    response.status(503).set('Retry-After', '30').json({ detail: 'Search is unavailable' });
  });
  router.use('/rate-limited', (_request, response) => {
    response.status(429).json({ status: 429, message: 'Too Many Requests' });
  });
  router.get('/slow-full-text/search/inside.json', createDelayMiddleware(fullTextDelayMs));
  router.use('/slow-full-text', endpointRouter);
  router.use(endpointRouter);
  return router;
}
