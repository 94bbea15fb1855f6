import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/components/Toast';
import type { Database } from '@/database/database';
import { deleteDraft, saveDraft } from '@/database/drafts';
import { JOURNAL_QUERY_KEY, useDatabase } from '@/database/journalHooks';

import { DRAFTS_QUERY_KEY } from '../endingHooks';
import { type EditorStore, hasUnsavedChanges } from './editorStore';

/** Stores the draft while it has unsaved changes, and deletes it otherwise. */
async function syncStoredDraft(database: Database, store: EditorStore): Promise<void> {
  const state = store.getState();
  const [{ status }] = await Promise.allSettled([
    hasUnsavedChanges(state)
      ? saveDraft(database, state.draft)
      : deleteDraft(database, state.draft.id),
  ]);
  store.setState({ hasAutosaveFailed: status === 'rejected' });
}

/** Writes on every change, without a debounce, because the process can end at any time. */
export function useDraftAutosave(store: EditorStore): void {
  const database = useDatabase();
  const queryClient = useQueryClient();

  useEffect(() => {
    const syncDraft = (): void => void syncStoredDraft(database, store);
    syncDraft();
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.draft !== previous.draft || state.status !== previous.status) syncDraft();
    });
    // Backgrounding and unmounting retry a write that failed.
    const appStateSubscription = AppState.addEventListener('change', syncDraft);

    return () => {
      unsubscribe();
      appStateSubscription.remove();
      void syncStoredDraft(database, store).then(() => {
        if (store.getState().hasAutosaveFailed)
          showToast("Couldn't update your drafts. Check that your phone has free space.");
      });
      void queryClient.invalidateQueries({ queryKey: [JOURNAL_QUERY_KEY, DRAFTS_QUERY_KEY] });
    };
  }, [database, queryClient, store]);
}
