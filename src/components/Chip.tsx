import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { layout } from '@/theme/layout';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';

interface ChipProps {
  label: string;
  /** The color of the dot, and of the fill when selected. */
  color?: string;
  icon?: LucideIcon | undefined;
  count?: number;
  isSelected?: boolean | undefined;
  isDashed?: boolean;
}

export function Chip({
  label,
  color,
  icon: Icon,
  count,
  isSelected,
  isDashed,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const fillColor = color ?? colors.textPrimary;
  const unselectedLabelColor = isDashed ? 'textSecondary' : 'textPrimary';
  const labelColor = isSelected ? 'background' : unselectedLabelColor;

  return (
    <View
      style={[
        styles.chip,
        isDashed && styles.dashed,
        isSelected && { backgroundColor: fillColor, borderColor: fillColor },
      ]}
    >
      {Icon && <Icon size={sizes.iconSmall} color={colors[labelColor]} style={styles.icon} />}
      {color !== undefined && !isSelected && <ColorDot color={color} />}
      <AppText variant="chip" color={labelColor} style={layout.shrink}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="count" color={isSelected ? 'background' : 'textSecondary'}>
          {count}
        </AppText>
      )}
    </View>
  );
}

interface PressableChipProps extends ChipProps {
  role: 'button' | 'checkbox' | 'radio';
  onPress: () => void;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function PressableChip({
  role,
  onPress,
  accessibilityLabel,
  isDisabled = false,
  ...chipProps
}: PressableChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? chipProps.label}
      aria-checked={chipProps.isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        pressed && layout.pressed,
        isDisabled && layout.disabled,
      ]}
    >
      <Chip {...chipProps} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { maxWidth: '100%', paddingVertical: (sizes.touchTarget - sizes.chip) / 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.chip,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dashed: { borderStyle: 'dashed', backgroundColor: colors.background },
  // The icon occupies the width of the dot, so selecting a chip does not reflow the row.
  icon: { marginHorizontal: (sizes.feelingDot - sizes.iconSmall) / 2 },
}));
