import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Stack } from '@/components/Stack';
import { MAX_FEELING_COUNT } from '@/domain/ending';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';

import { EditorHint } from './EditorHint';
import { useEditorState } from './editorStore';
import { FeelingChips, type FeelingChipsProps } from './FeelingChips';

/** The feeling chips while the keyboard is hidden. */
export function FeelingPicker(props: FeelingChipsProps): ReactElement {
  const selectedCount = useEditorState(({ draft }) => draft.feelingIds.length);
  return (
    <Stack gap="xs">
      <View style={layout.spread}>
        <AppText role="heading" variant="caption" color="textSecondary">
          How did it leave you?
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {selectedCount} of {MAX_FEELING_COUNT}
        </AppText>
      </View>
      <EditorHint fallbackText="Your first choice marks the book's spine" />
      <View style={styles.chips}>
        <FeelingChips {...props} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
