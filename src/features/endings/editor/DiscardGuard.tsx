import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Confirmation } from '@/components/sheet/Confirmation';
import { Sheet } from '@/components/sheet/Sheet';
import { useSheet } from '@/components/sheet/useSheet';
import type { RootNavigation } from '@/navigation/types';

import { hasUnsavedChanges, useEditorState, useEditorStore } from './editorStore';

/** Asks before Back, the swipe gesture or the Android back button discards unsaved changes. */
export function DiscardGuard(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const store = useEditorStore();
  const isNewEnding = useEditorState((state) => state.isNewEnding);
  const hasAutosaveFailed = useEditorState((state) => state.hasAutosaveFailed);
  const sheet = useSheet();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(useEditorState(hasUnsavedChanges), ({ data: { action } }) => {
    const { status } = store.getState();
    if (status === 'saving') return;
    // An editor below another screen closes without a question; the shelf offers its draft.
    if (status !== 'editing' || !navigation.isFocused()) {
      navigation.dispatch(action);
      return;
    }
    setPendingAction(action);
    sheet.open();
  });

  function discardDraft(): void {
    store.setState({ status: 'closed' });
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  function postponeDraft(): void {
    store.setState({ status: 'postponed' });
    navigation.popTo('Shelf');
  }

  return (
    <Sheet
      controller={sheet}
      title={isNewEnding ? 'Discard this ending?' : 'Discard your changes?'}
    >
      <Confirmation
        message={
          isNewEnding
            ? "It isn't on your shelf yet, and what you wrote will be gone."
            : 'The ending stays on your shelf as you last saved it.'
        }
        confirmLabel="Discard"
        alternative={
          hasAutosaveFailed
            ? undefined
            : { label: 'Finish later', onPress: () => sheet.close(postponeDraft) }
        }
        cancelLabel="Keep writing"
        onConfirm={() => sheet.close(discardDraft)}
        onCancel={sheet.close}
      />
    </Sheet>
  );
}
