import type { Request, Response } from 'express';

import { EDITIONS } from '../catalogue';
import { type BoundingBox, renderCover } from './renderCover';

const BOUNDING_BOXES = new Map<string, BoundingBox>([
  ['S', { widthPx: 116, heightPx: 58 }],
  ['M', { widthPx: 180, heightPx: 360 }],
  ['L', { widthPx: 500, heightPx: 500 }],
]);
const BLANK_GIF = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64');

const imageCache = new Map<string, Buffer>();

function getCoverImage(coverId: number, size: string): Buffer | null {
  const edition = EDITIONS.find(({ cover }) => cover?.id === coverId);
  const boundingBox = BOUNDING_BOXES.get(size);
  if (!edition?.cover || !boundingBox) return null;

  const cacheKey = `${coverId}-${size}`;
  const image = imageCache.get(cacheKey) ?? renderCover(edition, edition.cover, boundingBox);
  imageCache.set(cacheKey, image);
  return image;
}

export function sendCover(
  request: Request<{ id: string; size: string }>,
  response: Response,
): void {
  const image = getCoverImage(Number(request.params.id), request.params.size);
  if (image) {
    response.type('png').set('Cache-Control', 'public, max-age=3600').send(image);
  } else if (request.query.default === 'false') {
    response.sendStatus(404);
  } else {
    response.type('gif').send(BLANK_GIF);
  }
}
