// Reads a PDF from standard input and prints the JSON that readPdf.ts describes.
import { Buffer } from 'node:buffer';
import process from 'node:process';
import { buffer } from 'node:stream/consumers';
import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';

const { OPS } = await getResolvedPDFJS();

async function readLines(page, pageHeight) {
  const { items } = await page.getTextContent();
  return items
    .filter((item) => item.str.trim() !== '')
    .map(({ str, width, transform: [fontSize, , , , left, baseline] }) => ({
      text: str,
      fontSize,
      left,
      right: left + width,
      top: pageHeight - baseline - fontSize,
      bottom: pageHeight - baseline,
    }));
}

async function readImage(page, objectId, [width, , , signedHeight, left, bottom]) {
  const image = await new Promise((resolve) => page.objs.get(objectId, resolve));
  const pixels = Buffer.alloc(image.width * image.height);
  const channelCount = image.data.length / pixels.length;
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = image.data[index * channelCount];
  }
  return {
    left,
    right: left + width,
    top: bottom + signedHeight,
    bottom,
    widthPx: image.width,
    heightPx: image.height,
    pixelsBase64: pixels.toString('base64'),
  };
}

async function readImages(page) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const images = [];
  let lastTransform;
  for (const [index, operator] of fnArray.entries()) {
    if (operator === OPS.transform) lastTransform = argsArray[index];
    if (operator !== OPS.paintImageXObject) continue;
    images.push(await readImage(page, argsArray[index][0], lastTransform));
  }
  return images;
}

async function readPage(page) {
  const [, , width, height] = page.view;
  const lines = await readLines(page, height);
  const text = lines.map((line) => line.text).join(' ');
  return { width, height, text, lines, images: await readImages(page) };
}

const bytes = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocumentProxy(bytes, { stopAtErrors: true });
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  pages.push(await readPage(await pdf.getPage(pageNumber)));
}
const bookmarks = [];
for (const { title, dest } of (await pdf.getOutline()) ?? []) {
  bookmarks.push({ title, pageNumber: (await pdf.getPageIndex(dest[0])) + 1 });
}
const { info: metadata } = await pdf.getMetadata();

process.stdout.write(JSON.stringify({ pageCount: pdf.numPages, pages, bookmarks, metadata }));
