import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme';

import { AppText } from './AppText';

interface PressableRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'disabled'> {
  accessibilityLabel: string;
  onPress: () => void;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** A row of a `RowGroup` with any content. */
export function PressableRow({
  accessibilityLabel,
  onPress,
  trailing,
  children,
  ...pressableProps
}: PressableRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [layout.row, styles.row, pressed && styles.pressed]}
    >
      {children}
      {trailing === undefined ? (
        <ChevronRight size={sizes.iconSmall} color={colors.textSecondary} />
      ) : (
        trailing
      )}
    </Pressable>
  );
}

interface RowContentProps {
  label: string;
  description?: string | undefined;
  value?: string | undefined;
  icon?: LucideIcon;
  leading?: ReactElement;
  isDestructive?: boolean;
}

function RowContent({
  label,
  description,
  value,
  icon: Icon,
  leading,
  isDestructive,
}: RowContentProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {Icon && (
        <Icon size={sizes.icon} color={isDestructive ? colors.danger : colors.textSecondary} />
      )}
      {leading}
      <View style={layout.fill}>
        <View style={layout.spread}>
          <AppText
            variant="label"
            color={isDestructive ? 'danger' : 'textPrimary'}
            style={layout.shrink}
          >
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="textSecondary" style={layout.shrink}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="small" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

type ActionRowProps = RowContentProps & Omit<PressableRowProps, 'accessibilityLabel' | 'children'>;

export function ActionRow({
  role = 'button',
  'aria-checked': isChecked,
  disabled,
  onPress,
  trailing,
  ...content
}: ActionRowProps): ReactElement {
  return (
    <PressableRow
      role={role}
      accessibilityLabel={[content.label, content.value, content.description]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      trailing={trailing}
    >
      <RowContent {...content} />
    </PressableRow>
  );
}

export function InfoRow(content: RowContentProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[layout.row, styles.row]}>
      <RowContent {...content} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: sizes.row, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { backgroundColor: colors.surfaceRaised },
}));
