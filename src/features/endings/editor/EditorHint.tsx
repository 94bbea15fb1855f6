import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/components/useAnnouncement';
import { MAX_FEELING_COUNT } from '@/domain/ending';
import { typography } from '@/theme/typography';

import { useEditorState } from './editorStore';

const FEELING_LIMIT_MESSAGE = 'Five feelings at most. Remove one to choose another';

/** Says why Save, or a sixth feeling, is disabled, and otherwise shows `fallbackText`. */
export function EditorHint({ fallbackText }: { fallbackText: string }): ReactElement {
  const saveRequirement = useEditorState(({ validation }) => validation.saveRequirement);
  const isTooLong = useEditorState(({ validation }) => validation.isOverLengthLimit);
  const isAtFeelingLimit = useEditorState(
    ({ draft }) => draft.feelingIds.length >= MAX_FEELING_COUNT,
  );
  const limitMessage = isAtFeelingLimit ? FEELING_LIMIT_MESSAGE : null;
  useAnnouncement(isTooLong ? 'The closing line is too long to save' : limitMessage);

  return (
    <AppText variant="small" color={isTooLong ? 'danger' : 'textSecondary'} style={styles.hint}>
      {[saveRequirement, limitMessage].filter(Boolean).join('. ') || fallbackText}
    </AppText>
  );
}

// The minimum height keeps the chips still when the hint disappears.
const styles = StyleSheet.create({
  hint: { flexShrink: 1, minHeight: typography.small.lineHeight },
});
