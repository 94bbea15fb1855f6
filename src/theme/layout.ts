import { StyleSheet } from 'react-native';

import { opacities, sizes, spacing } from './metrics';

/** Styles that do not depend on the color scheme and that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  /** Two items at opposite edges; the second wraps when large text needs the width. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
  /** Side gutters on a phone; a centered column on a tablet. */
  contentColumn: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
});
