import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { deleteJournal } from '@/database/journal';
import { useJournalMutation } from '@/database/journalHooks';
import { LOOKUP_QUERY_KEY } from '@/features/lookup/useBookLookup';
import { disableReminder } from '@/features/reminder/reminder';
import { useServices } from '@/services/servicesContext';
import { useSettingsStore } from '@/state/settings';

/** Deletes everything that reveals what the reader has read. It keeps the account. */
export function useDeleteAllData(): UseMutationResult<void, Error, void> {
  const { coverCache, mediaStore, notifications } = useServices();
  const settingsStore = useSettingsStore();
  const queryClient = useQueryClient();

  return useJournalMutation(async (database) => {
    settingsStore.setState({ activeFilterFeelingId: null });
    await deleteJournal(database);
    settingsStore.setState({ lastBackupAt: null });
    queryClient.removeQueries({ queryKey: [LOOKUP_QUERY_KEY] });
    await Promise.all([
      coverCache.clear(),
      mediaStore.clear(),
      disableReminder({ notifications, settingsStore }),
    ]);
  });
}
