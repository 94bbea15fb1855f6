import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createRequiredContext } from '@/lib/requiredContext';

import type { Database } from './database';

export const JOURNAL_QUERY_KEY = 'journal';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseContext');

/** Reads from the database. The result is discarded when its last component unmounts. */
export function useJournalQuery<Result>(
  key: unknown[],
  read: (database: Database) => Promise<Result>,
): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery({
    queryKey: [JOURNAL_QUERY_KEY, ...key],
    queryFn: () => read(database),
    staleTime: Infinity,
    gcTime: 0,
    // A deep comparison of thousands of endings takes longer than reading them.
    structuralSharing: false,
  });
}

/** Writes to the database, and stays pending until the mounted queries show the change. */
export function useJournalMutation<Input = void, Result = void>(
  write: (database: Database, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(database, input),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [JOURNAL_QUERY_KEY] }),
  });
}
