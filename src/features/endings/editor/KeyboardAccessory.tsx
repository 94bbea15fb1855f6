import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ChipScroller } from '@/components/ChipScroller';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';

import { EditorHint } from './EditorHint';
import { FeelingChips, type FeelingChipsProps } from './FeelingChips';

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
  return (
    <View style={styles.accessory}>
      <View style={[layout.row, styles.hintRow]}>
        <EditorHint />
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
