import type { UseQueryResult } from '@tanstack/react-query';

import { type FeelingWithCount, listFeelings } from '@/database/feelings';
import { useJournalQuery } from '@/database/journalHooks';

export function useFeelings(): UseQueryResult<FeelingWithCount[]> {
  return useJournalQuery(['feelings'], listFeelings);
}
