import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** In points from the top left corner of the page. */
export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface PdfLine extends Bounds {
  text: string;
  fontSize: number;
}

export interface PdfImage extends Bounds {
  widthPx: number;
  heightPx: number;
  /** One byte per pixel, row by row; 255 is white. */
  pixelsBase64: string;
}

export interface PdfPage {
  width: number;
  height: number;
  /** The text of `lines`, joined with spaces. */
  text: string;
  lines: PdfLine[];
  images: PdfImage[];
}

export interface ParsedPdf {
  pageCount: number;
  pages: PdfPage[];
  bookmarks: { title: string; pageNumber: number }[];
  metadata: Record<string, unknown>;
}

/** Parses with PDF.js in a child process, because Jest cannot import that ES module. */
export function readPdf(bytes: Uint8Array): ParsedPdf {
  const json = execFileSync(process.execPath, [path.join(__dirname, 'parsePdf.mjs')], {
    input: bytes,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return JSON.parse(json);
}
