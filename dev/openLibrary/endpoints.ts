import { type Request, type RequestHandler, type Response, Router } from 'express';
import type { z } from 'zod';

import { EDITIONS, hasIsbn } from './catalogue';
import { sendCover } from './covers/sendCover';
import { searchParametersSchema, searchWorks } from './search';
import { searchInside, searchInsideParametersSchema } from './searchInside';

/** Replies with `search(parameters)`, or with FastAPI's 422 body when the query is invalid. */
function createSearchHandler<Parameters>(
  schema: z.ZodType<Parameters>,
  search: (parameters: Parameters) => object,
): RequestHandler {
  return (request, response) => {
    const result = schema.safeParse(request.query);
    if (result.success) {
      response.json(search(result.data));
      return;
    }
    const detail = result.error.issues.map((issue) => ({
      type: 'value_error',
      loc: ['query', ...issue.path],
      msg: issue.message,
    }));
    response.status(422).json({ detail });
  };
}

function redirectToEdition(request: Request<{ isbn: string }>, response: Response): void {
  const edition = EDITIONS.find((candidate) => hasIsbn(candidate, request.params.isbn));
  if (!edition) {
    response.sendStatus(404);
    return;
  }
  response.redirect(`${request.baseUrl}${edition.key}.json`);
}

function sendEdition(request: Request<{ id: string }>, response: Response): void {
  const edition = EDITIONS.find(({ key }) => key === `/books/${request.params.id}`);
  if (!edition) {
    response.sendStatus(404);
    return;
  }
  response.json({
    type: { key: '/type/edition' },
    key: edition.key,
    title: edition.title,
    works: [{ key: edition.workKey }],
    isbn_13: edition.isbn && [edition.isbn],
    covers: edition.cover && [edition.cover.id],
  });
}

export function createEndpointRouter(): Router {
  return Router()
    .get('/search.json', createSearchHandler(searchParametersSchema, searchWorks))
    .get('/search/inside.json', createSearchHandler(searchInsideParametersSchema, searchInside))
    .get('/isbn/:isbn.json', redirectToEdition)
    .get('/books/:id.json', sendEdition)
    .get('/b/id/:id-:size.jpg', sendCover);
}
