import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { HeaderBar } from '@/components/HeaderBar';
import { Notice } from '@/components/Notice';
import { Confirmation } from '@/components/sheet/Confirmation';
import { Sheet } from '@/components/sheet/Sheet';
import { formatLongDate } from '@/lib/dates';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';

import { useEditorState, useEditorStore } from './editorStore';
import { LengthCounter } from './LengthCounter';
import { useSaveEnding } from './useSaveEnding';

/** The Save button and its outcomes: the duplicate warning and the storage errors. */
export function EditorHeader(): ReactElement {
  const { requestSave, retrySave, hasFailed, duplicateDate, duplicateSheet } =
    useSaveEnding(useEditorStore());
  const saveRequirement = useEditorState(({ validation }) => validation.saveRequirement);
  const hasAutosaveFailed = useEditorState((state) => state.hasAutosaveFailed);

  return (
    <>
      <HeaderBar title="The ending">
        <Button
          isCompact
          label="Save"
          isDisabled={saveRequirement !== null}
          accessibilityHint={saveRequirement ?? undefined}
          onPress={requestSave}
        />
      </HeaderBar>
      <LengthCounter />
      {(hasFailed || hasAutosaveFailed) && (
        <View style={[layout.contentColumn, styles.notice]}>
          {hasFailed ? (
            <Notice
              title="Couldn't save this ending"
              message="Your words are still here. Check that your phone has free space."
              action={{ label: 'Retry', onPress: retrySave }}
            />
          ) : (
            <Notice
              title="Couldn't store your draft"
              message="Check that your phone has free space."
            />
          )}
        </View>
      )}
      {duplicateDate !== null && (
        <Sheet controller={duplicateSheet} title="A reread?">
          <Confirmation
            message={`You've kept an ending for this book on ${formatLongDate(duplicateDate)}`}
            confirmLabel="Save anyway"
            confirmVariant="primary"
            cancelLabel="Keep writing"
            onConfirm={() => duplicateSheet.close(() => requestSave({ isDuplicateAllowed: true }))}
            onCancel={duplicateSheet.close}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.sm } });
