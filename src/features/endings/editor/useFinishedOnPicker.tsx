import { endOfToday } from 'date-fns/endOfToday';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { useSheet } from '@/components/sheet/useSheet';
import { showToast } from '@/components/Toast';
import { type CalendarDate, formatLongDate, getToday, toCalendarDate } from '@/lib/dates';
import { useServices } from '@/services/servicesContext';

import { updateDraft, useEditorState, useEditorStore } from './editorStore';

interface FinishedOnPicker {
  label: string;
  open: () => void;
  /** The calendar sheet on iOS; null on Android, which shows a system dialog. */
  sheet: ReactElement | null;
}

function formatFinishedOn(finishedOn: CalendarDate): string {
  const date = parseISO(finishedOn);
  if (isToday(date)) return 'Today';
  return isYesterday(date) ? 'Yesterday' : formatLongDate(finishedOn);
}

export function useFinishedOnPicker(): FinishedOnPicker {
  const { datePicker } = useServices();
  const store = useEditorStore();
  const sheet = useSheet();
  const finishedOn = useEditorState(({ draft }) => draft.finishedOn);
  const label = formatFinishedOn(finishedOn);
  const value = parseISO(finishedOn);

  // Only a changed date is checked: after travel westward, a saved date can be tomorrow's.
  function changeDate(date: Date | null): void {
    const pickedDate = date && toCalendarDate(date);
    if (pickedDate === null || pickedDate === finishedOn) return;
    if (pickedDate > getToday()) showToast("The finish date can't be in the future");
    else updateDraft(store, { finishedOn: pickedDate });
  }

  if (datePicker.presentation === 'dialog') {
    const openDialog = (): void =>
      void datePicker
        .pickDate({ value, maximumDate: endOfToday() })
        .then(changeDate, () => showToast("Couldn't open the calendar"));
    return { label, open: openDialog, sheet: null };
  }

  return {
    label,
    open: sheet.open,
    sheet: (
      <Sheet controller={sheet} title="When did you finish?">
        <datePicker.Calendar value={value} maximumDate={endOfToday()} onChange={changeDate} />
        <Button label="Done" onPress={sheet.close} />
      </Sheet>
    ),
  };
}
