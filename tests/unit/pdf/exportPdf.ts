import type { PaperSize } from '@/features/export/paperSize';
import { generatePdf, type GeneratePdfOptions } from '@/features/export/pdf/generatePdf';
import type { PdfEntry } from '@/features/export/pdf/pdfEntry';

import { loadPdfFonts } from '../../support/loadPdfFonts';
import { readPdf } from '../../support/readPdf';

const fontsPromise = loadPdfFonts();

export const PROSE = 'The ferry left at dusk, and nobody on the quay waved or turned for home. ';

export function buildEntry(overrides: Partial<PdfEntry> = {}): PdfEntry {
  return {
    title: 'The Lamp',
    author: 'Ada Marsh',
    closingLine: 'And the lamp went out.',
    finishedOn: '2026-12-28',
    feelingLabels: ['Bittersweet', 'Haunted'],
    ...overrides,
  };
}

export function repeatToLength(text: string, codePointCount: number) {
  return Array.from(text.repeat(codePointCount)).slice(0, codePointCount).join('');
}

export async function collectChunks(
  entries: PdfEntry[],
  options: Partial<GeneratePdfOptions> = {},
) {
  const fonts = await fontsPromise;
  const chunks: Uint8Array[] = [];
  for await (const chunk of generatePdf({ entries, paperSize: 'A5', fonts, ...options })) {
    chunks.push(chunk);
  }
  return chunks;
}

export async function exportBytes(entries: Partial<PdfEntry>[], paperSize: PaperSize = 'A5') {
  return Buffer.concat(await collectChunks(entries.map(buildEntry), { paperSize }));
}

export async function exportPdf(entries: Partial<PdfEntry>[], paperSize?: PaperSize) {
  return readPdf(await exportBytes(entries, paperSize));
}

/** Returns the page of each closing line, without the title page. */
export async function exportClosingLines(...closingLines: string[]) {
  const { pages } = await exportPdf(closingLines.map((closingLine) => ({ closingLine })));
  return pages.slice(1);
}
