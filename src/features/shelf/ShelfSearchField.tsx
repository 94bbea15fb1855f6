import { useFocusEffect } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useCallback } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ThemedTextInput } from '@/components/ThemedTextInput';
import { layout } from '@/theme/layout';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { typography } from '@/theme/typography';

interface ShelfSearchFieldProps {
  value: string;
  /** Receives null to close the field. */
  onChange: (searchText: string | null) => void;
}

export function ShelfSearchField({ value, onChange }: ShelfSearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  // The Android back button closes the search before it leaves the app.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onChange(null);
        return true;
      });
      return () => subscription.remove();
    }, [onChange]),
  );

  return (
    <>
      <View style={[layout.row, styles.field]}>
        <Search size={sizes.icon} color={colors.textSecondary} />
        <ThemedTextInput
          role="searchbox"
          aria-label="Search shelf"
          placeholder="Title or author"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={value}
          onChangeText={onChange}
          style={styles.input}
        />
      </View>
      <IconButton icon={X} label="Close search" onPress={() => onChange(null)} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  input: { ...typography.input, flex: 1, minHeight: sizes.touchTarget },
}));
