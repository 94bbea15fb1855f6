import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { EndingSummary } from '@/domain/ending';
import type { Feeling } from '@/domain/feeling';
import { BookCover } from '@/features/covers/BookCover';
import { getCoverSize } from '@/features/covers/coverSize';
import { GeneratedSpine } from '@/features/covers/GeneratedSpine';
import { MAX_SPINE_HEIGHT } from '@/features/covers/spineSize';
import { getFeelingColor } from '@/theme/feelingColors';
import { layout } from '@/theme/layout';
import { motion } from '@/theme/metrics';

import { describeEnding } from './describeEnding';
import { SavedBookHighlight } from './SavedBookHighlight';
import type { ShelfLayout } from './shelfRows';

interface ShelfBookProps {
  ending: EndingSummary;
  feelings: Feeling[];
  shelfLayout: ShelfLayout;
  isHighlighted: boolean;
  onPress: (endingId: string) => void;
}

export function ShelfBook({
  ending,
  feelings,
  shelfLayout,
  isHighlighted,
  onPress,
}: ShelfBookProps): ReactElement {
  const pressedStyle = useReducedMotion() ? layout.pressed : styles.pressed;
  const isCover = shelfLayout.view === 'covers';
  const [firstFeelingId] = ending.feelingIds;
  const book = isCover ? (
    <BookCover book={ending} width={shelfLayout.coverWidth} />
  ) : (
    <GeneratedSpine
      title={ending.title}
      bandColor={firstFeelingId && getFeelingColor(firstFeelingId, 'dark')}
    />
  );

  return (
    <Pressable
      role="button"
      aria-label={describeEnding(ending, feelings)}
      onPress={() => onPress(ending.id)}
      style={({ pressed }) => [
        styles.slot,
        isCover ? getCoverSize(shelfLayout.coverWidth) : styles.spineSlot,
        isHighlighted && styles.raised,
        pressed && pressedStyle,
      ]}
    >
      <SavedBookHighlight isActive={isHighlighted}>{book}</SavedBookHighlight>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center', justifyContent: 'flex-end', transformOrigin: 'bottom' },
  spineSlot: { height: MAX_SPINE_HEIGHT },
  raised: { zIndex: 1 },
  pressed: { transform: [{ scale: motion.pressedScale }] },
});
