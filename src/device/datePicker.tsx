import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePicker, DatePickerOptions, InlineDatePickerProps } from '@/services/datePicker';
import { useTheme } from '@/theme/theme';

/** Pressing the month heading opens month and year wheels. */
function IosCalendar({ value, maximumDate, onChange }: InlineDatePickerProps): ReactElement {
  const { colorScheme, colors } = useTheme();

  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
      themeVariant={colorScheme}
      accentColor={colors.accent}
      style={styles.calendar}
    />
  );
}

/** Pressing the year opens a list of years. The colors come from `AppTheme` in styles.xml. */
function openAndroidDialog({ value, maximumDate }: DatePickerOptions): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export const datePicker: DatePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Calendar: IosCalendar }
    : { presentation: 'dialog', pickDate: openAndroidDialog };

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
