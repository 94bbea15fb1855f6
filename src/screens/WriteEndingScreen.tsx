import type { ReactElement } from 'react';

import { QueryFallbackScreen } from '@/components/QueryFallbackScreen';
import { useJournalQuery } from '@/database/journalHooks';
import { Editor } from '@/features/endings/editor/Editor';
import { loadEditorState } from '@/features/endings/editor/loadEditorState';
import { useFeelings } from '@/features/feelings/useFeelings';
import type { RootScreenProps } from '@/navigation/types';

export function WriteEndingScreen({ route }: RootScreenProps<'WriteEnding'>): ReactElement {
  const feelingsQuery = useFeelings();
  const stateQuery = useJournalQuery(['editor', route.key], (database) =>
    loadEditorState(database, route.params),
  );

  // These check data, not isError: a failed refetch must not unmount an open editor.
  if (!stateQuery.data) return <QueryFallbackScreen query={stateQuery} />;
  if (!feelingsQuery.data) return <QueryFallbackScreen query={feelingsQuery} />;

  return (
    <Editor
      initialState={stateQuery.data}
      feelings={feelingsQuery.data}
      selectedBook={route.params.book}
      pageText={route.params.pageText}
    />
  );
}
