import { type ReactElement, useEffect, useState } from 'react';
import { createStore } from 'zustand';

import type { Book } from '@/domain/book';
import type { Feeling } from '@/domain/feeling';
import type { PageText } from '@/domain/lookupQuery';

import { mergeSelectedBook } from './bookChanges';
import { EditorContext, type EditorState, updateDraft } from './editorStore';
import { EditorView } from './EditorView';
import { useDraftAutosave } from './useDraftAutosave';

interface EditorProps {
  initialState: EditorState;
  feelings: Feeling[];
  /** The result of the latest lookup. A new value replaces the draft's book. */
  selectedBook: Book | undefined;
  pageText: PageText | undefined;
}

/** Owns the editor's store for the lifetime of the screen. */
export function Editor({
  initialState,
  feelings,
  selectedBook,
  pageText,
}: EditorProps): ReactElement {
  const [store] = useState(() => createStore(() => initialState));
  useDraftAutosave(store);

  useEffect(() => {
    if (!selectedBook) return;
    updateDraft(store, { book: mergeSelectedBook(store.getState().draft.book, selectedBook) });
  }, [store, selectedBook]);

  return (
    <EditorContext value={store}>
      <EditorView feelings={feelings} pageText={pageText} />
    </EditorContext>
  );
}
