import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { layout } from '@/theme/layout';
import { radii, sizes } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isActive?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  isActive,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        layout.centered,
        styles.button,
        isActive && styles.active,
        pressed && layout.pressed,
      ]}
    >
      <Icon size={sizes.icon} color={isActive ? colors.onAccent : colors.textPrimary} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
