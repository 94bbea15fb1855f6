import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useDatabase } from '@/database/journalHooks';
import { useServices } from '@/services/servicesContext';

import type { PaperSize } from './paperSize';
import { listPdfEntries } from './pdfEntries';

const PDF_FILE_NAME = 'Book-of-Endings.pdf';

export interface PdfExport {
  status: 'idle' | 'pending' | 'success' | 'error';
  completedPageCount: number;
  hasShareFailed: boolean;
  startExport: (paperSize: PaperSize) => void;
  cancelExport: () => void;
  sharePdf: () => void;
}

export function usePdfExport(): PdfExport {
  const { loadPdfFonts, mediaStore, shareSheet } = useServices();
  const database = useDatabase();
  const [completedPageCount, setCompletedPageCount] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);

  const shareMutation = useMutation({
    mutationFn: (uri: string) => shareSheet.shareFile({ uri, mimeType: 'application/pdf' }),
  });

  const generateMutation = useMutation({
    mutationFn: async ({ paperSize, signal }: { paperSize: PaperSize; signal: AbortSignal }) => {
      const [{ generatePdf }, entries, fonts] = await Promise.all([
        import('./pdf/generatePdf'),
        listPdfEntries(database),
        loadPdfFonts(),
      ]);
      const chunks = generatePdf({
        entries,
        paperSize,
        fonts,
        signal,
        onProgress: setCompletedPageCount,
      });
      return mediaStore.put(PDF_FILE_NAME, chunks);
    },
    // A cancelled run deletes its partial file before the next run writes to the same name.
    scope: { id: 'pdf-export' },
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function startExport(paperSize: PaperSize): void {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    setCompletedPageCount(0);
    generateMutation.mutate(
      { paperSize, signal: abortControllerRef.current.signal },
      { onSuccess: (uri) => shareMutation.mutate(uri) },
    );
  }

  function cancelExport(): void {
    abortControllerRef.current?.abort();
    generateMutation.reset();
  }

  function sharePdf(): void {
    if (generateMutation.data !== undefined) shareMutation.mutate(generateMutation.data);
  }

  return {
    status: generateMutation.status,
    completedPageCount,
    hasShareFailed: shareMutation.isError,
    startExport,
    cancelExport,
    sharePdf,
  };
}
