import type { SqlExecutor } from '@/database/database';
import { findEnding, listEndings } from '@/database/endingQueries';
import { listFeelings } from '@/database/feelings';
import type { Ending } from '@/domain/ending';
import { type Feeling, getFeelingLabels } from '@/domain/feeling';

import type { PdfEntry } from './pdf/pdfEntry';

function toPdfEntry(
  { book, closingLine, finishedOn, feelingIds }: Ending,
  feelings: Feeling[],
): PdfEntry {
  const feelingLabels = getFeelingLabels(feelings, feelingIds);
  return { title: book.title, author: book.author, closingLine, finishedOn, feelingLabels };
}

export async function listPdfEntries(executor: SqlExecutor): Promise<PdfEntry[]> {
  const feelings = await listFeelings(executor);
  return (await listEndings(executor)).map((ending) => toPdfEntry(ending, feelings));
}

export async function findPdfEntry(
  executor: SqlExecutor,
  endingId: string,
): Promise<PdfEntry | null> {
  const ending = await findEnding(executor, endingId);
  return ending && toPdfEntry(ending, await listFeelings(executor));
}
