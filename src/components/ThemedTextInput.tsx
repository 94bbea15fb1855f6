import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '@/theme/theme';

export function ThemedTextInput({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      // iOS uses selectionColor for the caret too and lightens the highlight; Android does neither.
      selectionColor={Platform.OS === 'ios' ? colors.accent : colors.textSelection}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { minWidth: 0, padding: 0, color: colors.textPrimary },
}));
