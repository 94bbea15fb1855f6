import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useScreenInsets } from '@/components/useScreenInsets';
import { useOpenAddBook } from '@/features/lookup/addBookContext';
import { layout } from '@/theme/layout';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme';

export function AddBookButton(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useScreenInsets();
  const openAddBook = useOpenAddBook();
  return (
    <Pressable
      role="button"
      aria-label="Add book"
      onPress={openAddBook}
      style={({ pressed }) => [
        layout.centered,
        styles.button,
        { bottom: insets.bottom + spacing.sm },
        pressed && layout.pressed,
      ]}
    >
      <Plus size={sizes.iconLarge} color={colors.onAccent} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 ${spacing.sm}px ${spacing.gutter}px ${colors.shadow}`,
  },
}));
