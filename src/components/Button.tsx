import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { Colors } from '@/theme/colors';
import { layout } from '@/theme/layout';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from './AppText';
import { useIsJustMounted } from './useIsJustMounted';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant, keyof Colors> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  danger: 'onAccent',
  text: 'accent',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** A button for a bar or a row: 44 points high, with narrow padding. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For a button that can appear under the finger: it ignores the rest of a double tap. */
  hasActivationDelay?: boolean;
  accessibilityHint?: string | undefined;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  hasActivationDelay = false,
  accessibilityHint,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isJustMounted = useIsJustMounted(hasActivationDelay);
  const isText = variant === 'text';
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isBusy || isJustMounted}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        (isCompact || isText) && styles.compact,
        styles[variant],
        isDisabled && !isText && styles.disabled,
        pressed && layout.pressed,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {Icon && !isBusy && <Icon size={sizes.icon} color={colors[labelColor]} />}
      <AppText
        variant={isText ? 'label' : 'button'}
        color={labelColor}
        isCentered
        maxFontSizeMultiplier={isCompact ? BAR_MAX_FONT_SCALE : undefined}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: sizes.border,
  },
  danger: { backgroundColor: colors.danger },
  text: { paddingHorizontal: 0 },
  disabled: { backgroundColor: colors.surfaceRaised },
}));
