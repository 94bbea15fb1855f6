import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LeafMark } from '@/components/LeafMark';
import { SpineArtwork } from '@/features/covers/SpineArtwork';
import { layout } from '@/theme/layout';
import { opacities, radii, sizes, spacing } from '@/theme/metrics';
import { SPINE_BACKGROUNDS, spineColors } from '@/theme/spineColors';
import { createThemedStyles } from '@/theme/theme';

import { ShelfBoard } from './ShelfBoard';

const ILLUSTRATION_WIDTH = 250;
const BOOK_SIZE = { width: 36, height: 128 };
const OUTLINE_SIZES = [
  { width: 30, height: 112 },
  { width: 38, height: 134 },
  { width: 28, height: 104 },
];

/** Outlines of missing books on a shelf, with one real book leaning on them if `hasBook`. */
export function EmptyShelfIllustration({ hasBook }: { hasBook: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.books}>
        {OUTLINE_SIZES.map((size) => (
          <View key={size.height} style={[styles.outline, size]} />
        ))}
        {hasBook && (
          <View style={styles.book}>
            <SpineArtwork shape="spine" {...BOOK_SIZE} />
            <View style={[layout.fill, layout.centered]}>
              <LeafMark size={sizes.iconSmall} color={spineColors.accent} />
            </View>
          </View>
        )}
      </View>
      <ShelfBoard />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { width: ILLUSTRATION_WIDTH, marginBottom: spacing.sm },
  books: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  outline: {
    marginBottom: -spacing.xs,
    borderRadius: radii.book,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    opacity: opacities.disabled,
  },
  book: {
    ...BOOK_SIZE,
    overflow: 'hidden',
    marginLeft: spacing.lg,
    borderRadius: radii.book,
    backgroundColor: SPINE_BACKGROUNDS[1],
    transformOrigin: 'left bottom',
    transform: [{ rotate: '-11deg' }],
  },
}));
