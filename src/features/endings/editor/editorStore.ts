import { type StoreApi, useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { type Draft, MAX_FEELING_COUNT } from '@/domain/ending';
import { createRequiredContext } from '@/lib/requiredContext';

import { type DraftValidation, validateDraft } from './draftValidation';

export interface EditorState {
  draft: Draft;
  /** Computed once per change by `updateDraft`, because every selector runs on each keystroke. */
  validation: DraftValidation;
  /** The content that counts as unchanged: the saved ending, or an empty draft. */
  baseline: Draft;
  isNewEnding: boolean;
  /** The screen closes in the last two states. 'postponed' keeps the stored draft. */
  status: 'editing' | 'saving' | 'postponed' | 'closed';
  hasAutosaveFailed: boolean;
}

export type EditorStore = StoreApi<EditorState>;

export const [EditorContext, useEditorStore] = createRequiredContext<EditorStore>('EditorContext');

/** Each part of the editor selects its own field, so a keystroke re-renders only the text area. */
export function useEditorState<Value>(selector: (state: EditorState) => Value): Value {
  return useStore(useEditorStore(), selector);
}

export function updateDraft(store: EditorStore, changes: Partial<Omit<Draft, 'id'>>): void {
  const draft = { ...store.getState().draft, ...changes };
  store.setState({ draft, validation: validateDraft(draft) });
}

export function hasUnsavedChanges({ draft, baseline, status }: EditorState): boolean {
  const isUnchanged =
    draft.closingLine === baseline.closingLine &&
    draft.finishedOn === baseline.finishedOn &&
    shallow(draft.feelingIds, baseline.feelingIds) &&
    shallow(draft.book, baseline.book);
  return status !== 'closed' && !isUnchanged;
}

export function setFeelingSelected(
  store: EditorStore,
  feelingId: string,
  isSelected: boolean,
): void {
  const feelingIds = new Set(store.getState().draft.feelingIds);
  if (isSelected) feelingIds.add(feelingId);
  else feelingIds.delete(feelingId);
  if (feelingIds.size <= MAX_FEELING_COUNT) updateDraft(store, { feelingIds: [...feelingIds] });
}
