import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { PressableChip } from '@/components/Chip';
import { MAX_FEELING_COUNT } from '@/domain/ending';
import type { Feeling } from '@/domain/feeling';
import { getFeelingColor } from '@/theme/feelingColors';
import { useTheme } from '@/theme/theme';

import { setFeelingSelected, useEditorState, useEditorStore } from './editorStore';

export interface FeelingChipsProps {
  feelings: Feeling[];
  onRequestNewFeeling: () => void;
}

export function FeelingChips({ feelings, onRequestNewFeeling }: FeelingChipsProps): ReactElement {
  const { colorScheme } = useTheme();
  const store = useEditorStore();
  const selectedIds = useEditorState(({ draft }) => draft.feelingIds);
  const savedIds = useEditorState(({ baseline }) => baseline.feelingIds);
  const isAtLimit = selectedIds.length >= MAX_FEELING_COUNT;

  return (
    <>
      {feelings
        .filter(
          ({ id, isHidden }) => !isHidden || selectedIds.includes(id) || savedIds.includes(id),
        )
        .map(({ id, label }) => {
          const isSelected = selectedIds.includes(id);
          return (
            <PressableChip
              key={id}
              role="checkbox"
              label={label}
              color={getFeelingColor(id, colorScheme)}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              isDisabled={isAtLimit && !isSelected}
              onPress={() => setFeelingSelected(store, id, !isSelected)}
            />
          );
        })}
      <PressableChip
        role="button"
        label="New feeling…"
        icon={Plus}
        isDashed
        isDisabled={isAtLimit}
        onPress={onRequestNewFeeling}
      />
    </>
  );
}
