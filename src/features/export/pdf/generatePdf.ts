import type { PdfFonts } from '@/services/pdfFonts';

import type { PaperSize } from '../paperSize';
import type { PdfEntry } from './pdfEntry';

export interface GeneratePdfOptions {
  entries: readonly PdfEntry[];
  paperSize: PaperSize;
  fonts: PdfFonts;
  onProgress?: (completedPageCount: number) => void;
  signal?: AbortSignal;
}

export declare function generatePdf(options: GeneratePdfOptions): AsyncGenerator<Uint8Array>;
