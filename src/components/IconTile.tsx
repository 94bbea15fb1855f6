import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/theme/layout';
import { radii, sizes } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme';

interface IconTileProps {
  icon: LucideIcon;
  size?: 'small' | 'large';
}

export function IconTile({ icon: Icon, size = 'large' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[layout.centered, styles.tile, styles[size]]}>
      <Icon size={size === 'large' ? sizes.iconLarge : sizes.icon} color={colors.accent} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { backgroundColor: colors.surfaceRaised },
  small: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.tile },
  large: { width: sizes.messageTile, height: sizes.messageTile, borderRadius: radii.card },
}));
