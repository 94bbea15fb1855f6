import type { UseQueryResult } from '@tanstack/react-query';

import { listFeelings } from '@/database/feelings';
import { useJournalQuery } from '@/database/journalHooks';
import type { FeelingWithCount } from '@/domain/feeling';

export function useFeelings(): UseQueryResult<FeelingWithCount[]> {
  return useJournalQuery(['feelings'], listFeelings);
}
