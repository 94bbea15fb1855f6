import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useSyncExternalStore } from 'react';

import { Divider } from '@/components/Divider';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useSheet } from '@/components/sheet/useSheet';
import { Stack } from '@/components/Stack';
import type { Feeling } from '@/domain/feeling';
import type { PageText } from '@/domain/lookupQuery';
import { NewFeelingSheet } from '@/features/feelings/NewFeelingSheet';
import { useServices } from '@/services/servicesContext';

import { ClosingLineInput } from './ClosingLineInput';
import { DiscardGuard } from './DiscardGuard';
import { EditorBook } from './EditorBook';
import { EditorHeader } from './EditorHeader';
import { setFeelingSelected, useEditorStore } from './editorStore';
import { FeelingPicker } from './FeelingPicker';
import { KeyboardAccessory } from './KeyboardAccessory';
import { useFinishedOnPicker } from './useFinishedOnPicker';

interface EditorViewProps {
  feelings: Feeling[];
  pageText: PageText | undefined;
}

export function EditorView({ feelings, pageText }: EditorViewProps): ReactElement {
  const { softKeyboard } = useServices();
  const store = useEditorStore();
  const isKeyboardVisible = useSyncExternalStore(softKeyboard.subscribe, softKeyboard.isVisible);
  const newFeelingSheet = useSheet();
  const datePicker = useFinishedOnPicker();
  const chipsProps = { feelings, onRequestNewFeeling: newFeelingSheet.open };

  return (
    <>
      <Screen
        header={<EditorHeader />}
        footer={
          isKeyboardVisible ? (
            <KeyboardAccessory
              {...chipsProps}
              finishedOnLabel={datePicker.label}
              onPickDate={datePicker.open}
            />
          ) : null
        }
      >
        <EditorBook />
        <Divider />
        <ClosingLineInput pageText={pageText} />
        {!isKeyboardVisible && (
          <Stack gap="md">
            <FeelingPicker {...chipsProps} />
            <RowGroup>
              <ActionRow
                icon={Calendar}
                label="Finished on"
                value={datePicker.label}
                onPress={datePicker.open}
              />
            </RowGroup>
          </Stack>
        )}
      </Screen>
      {datePicker.sheet}
      <NewFeelingSheet
        controller={newFeelingSheet}
        onAdd={(feelingId) => setFeelingSelected(store, feelingId, true)}
      />
      <DiscardGuard />
    </>
  );
}
