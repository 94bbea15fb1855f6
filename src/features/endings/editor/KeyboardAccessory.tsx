import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ChipScroller } from '@/components/ChipScroller';
import { getFeelingLabels } from '@/domain/feeling';
import { truncateText } from '@/lib/text';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';

import { EditorHint } from './EditorHint';
import { useEditorState } from './editorStore';
import { FeelingChips, type FeelingChipsProps } from './FeelingChips';

const MAX_SELECTION_TEXT_LENGTH = 60;

interface KeyboardAccessoryProps extends FeelingChipsProps {
  finishedOnLabel: string;
  onPickDate: () => void;
}

/** The feeling chips and the finish date while the keyboard is visible. */
export function KeyboardAccessory({
  finishedOnLabel,
  onPickDate,
  ...chipsProps
}: KeyboardAccessoryProps): ReactElement {
  // A selected chip can be scrolled out of view.
  const selectedIds = useEditorState(({ draft }) => draft.feelingIds);
  const selectedLabels = getFeelingLabels(chipsProps.feelings, selectedIds);

  return (
    <View style={styles.accessory}>
      <View style={[layout.row, styles.hintRow]}>
        <EditorHint
          fallbackText={truncateText(selectedLabels.join(' · '), MAX_SELECTION_TEXT_LENGTH)}
        />
        <Button
          variant="text"
          isCompact
          icon={Calendar}
          label={finishedOnLabel}
          accessibilityHint="Changes the date you finished the book"
          onPress={onPickDate}
        />
      </View>
      <ChipScroller testID="keyboard-accessory">
        <FeelingChips {...chipsProps} />
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the footer's padding, so that the chips scroll to the screen's edges.
  accessory: { marginHorizontal: -spacing.gutter, marginTop: -spacing.sm },
  hintRow: { justifyContent: 'space-between', paddingHorizontal: spacing.gutter },
});
