import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { type TextInput, type TextInputProps, View } from 'react-native';

import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';
import { typography } from '@/theme/typography';

import { AppText } from './AppText';
import { useIsSheetOpening } from './sheet/useSheet';
import { ThemedTextInput } from './ThemedTextInput';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string | undefined;
  /** A control inside the field, after the text. */
  trailing?: ReactNode;
}

/** A labelled form field that shows its validation error below the input. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  trailing,
  autoFocus = false,
  style,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const errorMessage = fieldState.error?.message;
  const note = errorMessage ?? hint;
  useAnnouncement(errorMessage);

  // Android shows no keyboard for an input that takes focus before its Modal window has focus.
  const shouldFocus = !useIsSheetOpening() && autoFocus;
  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, fieldState.invalid && styles.invalid]}>
        <ThemedTextInput
          {...inputProps}
          ref={(input) => {
            inputRef.current = input;
            field.ref(input);
          }}
          aria-label={label}
          accessibilityHint={note}
          autoFocus={shouldFocus}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
      {note !== undefined && (
        <AppText variant="small" color={fieldState.invalid ? 'danger' : 'textSecondary'}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { ...typography.input, flex: 1, minHeight: sizes.button },
}));
