import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { type SheetController, useSheet } from '@/components/sheet/useSheet';
import { saveEnding } from '@/database/endingMutations';
import { useJournalMutation } from '@/database/journalHooks';
import { restartReminder } from '@/features/reminder/reminder';
import { useReminderAction } from '@/features/reminder/useReminderAction';
import type { CalendarDate } from '@/lib/dates';
import type { RootNavigation } from '@/navigation/types';
import { useServices } from '@/services/servicesContext';

import type { EditorStore } from './editorStore';
import { findDuplicateDate } from './findDuplicateDate';

export interface EndingSaver {
  requestSave: (options?: { isDuplicateAllowed: boolean }) => void;
  retrySave: () => void;
  hasFailed: boolean;
  duplicateDate: CalendarDate | null;
  duplicateSheet: SheetController;
}

export function useSaveEnding(store: EditorStore): EndingSaver {
  const navigation = useNavigation<RootNavigation>();
  const { haptics, screenReader } = useServices();
  const rescheduleReminder = useReminderAction(restartReminder);
  const duplicateSheet = useSheet();
  const [duplicateDate, setDuplicateDate] = useState<CalendarDate | null>(null);

  const saveMutation = useJournalMutation(async (database, isDuplicateAllowed: boolean) => {
    const foundDate = isDuplicateAllowed
      ? null
      : await findDuplicateDate(database, store.getState());
    if (foundDate === null) await saveEnding(database, store.getState().draft);
    return foundDate;
  });

  function leaveEditor(): void {
    const { draft, isNewEnding } = store.getState();
    store.setState({ status: 'closed' });
    haptics.playSuccess();
    screenReader.announceMessage('Ending saved');
    rescheduleReminder();
    const isAboveShelf = navigation.getState().routes.at(-2)?.name === 'Shelf';
    if (isNewEnding || isAboveShelf) navigation.popTo('Shelf', { savedEndingId: draft.id });
    else navigation.goBack();
  }

  function warnOfDuplicate(foundDate: CalendarDate): void {
    store.setState({ status: 'editing' });
    setDuplicateDate(foundDate);
    duplicateSheet.open();
  }

  function requestSave({ isDuplicateAllowed } = { isDuplicateAllowed: false }): void {
    if (store.getState().status !== 'editing') return;
    store.setState({ status: 'saving' });
    saveMutation.mutate(isDuplicateAllowed, {
      onSuccess: (foundDate) => (foundDate === null ? leaveEditor() : warnOfDuplicate(foundDate)),
      onError: () => store.setState({ status: 'editing' }),
    });
  }

  return {
    requestSave,
    retrySave: () => requestSave({ isDuplicateAllowed: saveMutation.variables ?? false }),
    hasFailed: saveMutation.isError,
    duplicateDate,
    duplicateSheet,
  };
}
