import type { PdfImage } from '../../support/readPdf';

const MAX_INK_LUMINANCE = 200;

/** Returns the pixel bounds of the ink in the columns before `endX`. */
export function getInkBounds(image: PdfImage, endX = image.widthPx) {
  const pixels = Buffer.from(image.pixelsBase64, 'base64');
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (let y = 0; y < image.heightPx; y++) {
    for (let x = 0; x < endX; x++) {
      if (pixels[y * image.widthPx + x] > MAX_INK_LUMINANCE) continue;
      if (x < bounds.left) bounds.left = x;
      if (x > bounds.right) bounds.right = x;
      if (y < bounds.top) bounds.top = y;
      bounds.bottom = y;
    }
  }
  if (bounds.left === Infinity) throw new Error(`image has no ink before endX=${endX}`);
  return bounds;
}

export function hasInkOnEdge(image: PdfImage) {
  const { left, right, top, bottom } = getInkBounds(image);
  return left === 0 || top === 0 || right === image.widthPx - 1 || bottom === image.heightPx - 1;
}
