import { AbortError } from '@/lib/abortError';
import { ByteQueue } from '@/lib/byteQueue';
import type { PdfFonts } from '@/services/pdfFonts';

import type { PaperSize } from '../paperSize';
import { BOOK_TITLE } from '../titlePageText';
import { addEndingPage } from './endingPage';
import type { PdfEntry } from './pdfEntry';
import { addTitlePage } from './titlePage';
import { createTypesetter } from './typesetter';

/** Writing a chunk costs a native call, so only the last one is smaller than this. */
export const MIN_CHUNK_BYTES = 256 * 1024;

/** How long typesetting runs before the event loop can process touches and render. */
const TIME_SLICE_MS = 40;

export interface GeneratePdfOptions {
  /** In page order. */
  entries: readonly PdfEntry[];
  paperSize: PaperSize;
  fonts: PdfFonts;
  /** Called after each page, from 1 (the title page) to `entries.length + 1`. */
  onProgress?: (completedPageCount: number) => void;
  signal?: AbortSignal;
}

/**
 * Streams a PDF of a title page and one page per entry.
 * Throws an error named 'AbortError' when `signal` aborts.
 */
export async function* generatePdf(options: GeneratePdfOptions): AsyncGenerator<Uint8Array> {
  const { entries, paperSize, fonts, onProgress, signal } = options;
  throwIfAborted(signal);

  const typesetter = createTypesetter(BOOK_TITLE, paperSize, fonts);
  const { pdf } = typesetter;
  const output = new ByteQueue();
  pdf.on('data', (bytes: Uint8Array) => output.enqueue(bytes));

  try {
    let sliceStartMs = performance.now();
    addTitlePage(typesetter, entries);
    onProgress?.(1);

    for (const [index, entry] of entries.entries()) {
      if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
        await yieldToEventLoop();
        if (output.byteLength >= MIN_CHUNK_BYTES) yield output.dequeueAll();
        sliceStartMs = performance.now();
      }
      throwIfAborted(signal);
      const pageNumber = index + 2;
      addEndingPage(typesetter, entry, pageNumber);
      onProgress?.(pageNumber);
    }

    await yieldToEventLoop();
    throwIfAborted(signal);
    await new Promise((resolve) => pdf.on('end', resolve).end());
    yield output.dequeueAll();
    throwIfAborted(signal);
  } finally {
    typesetter.dispose();
  }
}

// React Native's AbortSignal has neither throwIfAborted nor reason.
function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError();
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
