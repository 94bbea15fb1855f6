import { generatePdf, MIN_CHUNK_BYTES } from '@/features/export/pdf/generatePdf';

import { loadPdfFonts } from '../../support/loadPdfFonts';
import { readPdf } from '../../support/readPdf';
import { buildEntry, collectChunks, PROSE } from './exportPdf';

function buildEntries(entryCount: number) {
  return Array.from({ length: entryCount }, () => buildEntry({ closingLine: PROSE.repeat(4) }));
}

it('reports each completed page', async () => {
  const onProgress = jest.fn();

  await collectChunks(buildEntries(3), { onProgress });

  expect(onProgress.mock.calls).toEqual([[1], [2], [3], [4]]);
});

it('yields the first chunk before the last page is typeset', async () => {
  const onProgress = jest.fn();
  const entries = buildEntries(5000);
  const chunks = generatePdf({
    entries,
    paperSize: 'A5',
    fonts: await loadPdfFonts([]),
    onProgress,
  });

  const { value: firstChunk } = await chunks.next();
  await chunks.return(undefined);

  expect(firstChunk.length).toBeGreaterThanOrEqual(MIN_CHUNK_BYTES);
  expect(onProgress.mock.calls.length).toBeLessThan(entries.length);
});

it('yields chunks that concatenate to entries + 1 pages', async () => {
  const chunks = await collectChunks(buildEntries(600));

  expect(readPdf(Buffer.concat(chunks)).pageCount).toBe(601);
});

it.each([0, 2, 4])('stops when signal aborts after %i of 4 pages', async (pageCount) => {
  const controller = new AbortController();
  const onProgress = jest.fn((count: number) => count === pageCount && controller.abort());
  if (pageCount === 0) controller.abort();

  const result = collectChunks(buildEntries(3), { onProgress, signal: controller.signal });

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(onProgress).toHaveBeenCalledTimes(pageCount);
});

it('lets a timer run between pages', async () => {
  const controller = new AbortController();
  const entries = buildEntries(5000);
  const onProgress = jest.fn().mockImplementationOnce(() => setTimeout(() => controller.abort()));

  const result = collectChunks(entries, { onProgress, signal: controller.signal });

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(onProgress.mock.calls.length).toBeLessThan(entries.length);
});

it('rejects when a font file is corrupt', async () => {
  const fonts = { ...(await loadPdfFonts([])), italic: new Uint8Array(64).fill(0xff) };

  await expect(collectChunks(buildEntries(1), { fonts })).rejects.toThrow('Unknown font format');
});
