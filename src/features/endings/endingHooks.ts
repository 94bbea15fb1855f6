import type { UseQueryResult } from '@tanstack/react-query';

import { listDrafts } from '@/database/drafts';
import { findEnding, listEndingSummaries, listReadings } from '@/database/endingQueries';
import { useJournalQuery } from '@/database/journalHooks';
import type { Book } from '@/domain/book';
import type { Draft, Ending, EndingSummary } from '@/domain/ending';

export const DRAFTS_QUERY_KEY = 'drafts';

export function useEndingSummaries(): UseQueryResult<EndingSummary[]> {
  return useJournalQuery(['summaries'], listEndingSummaries);
}

export function useEnding(endingId: string): UseQueryResult<Ending | null> {
  return useJournalQuery(['ending', endingId], (database) => findEnding(database, endingId));
}

export function useReadings(book: Book): UseQueryResult<EndingSummary[]> {
  return useJournalQuery(['readings', book], (database) => listReadings(database, book));
}

export function useDrafts(): UseQueryResult<Draft[]> {
  return useJournalQuery([DRAFTS_QUERY_KEY], listDrafts);
}
