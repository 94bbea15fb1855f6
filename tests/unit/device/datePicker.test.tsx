import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePicker } from '@/device/datePicker';
import { COLORS } from '@/theme/colors';
import { ColorSchemeContext } from '@/theme/theme';

// On Android the library requires these native modules at import.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const options = { value: new Date(2026, 2, 1), maximumDate: new Date(2026, 5, 1) };
const pickedDate = new Date(2019, 10, 5);

it("uses the platform's presentation", () => {
  expect(datePicker.presentation).toBe(Platform.select({ ios: 'inline', android: 'dialog' }));
});

if (datePicker.presentation === 'inline') {
  const { Calendar } = datePicker;

  it('shows a calendar that ends at maximumDate', () => {
    render(<Calendar {...options} onChange={jest.fn()} />);

    expect(screen.root.props).toMatchObject({
      displayIOS: 'inline',
      date: options.value.getTime(),
      maximumDate: options.maximumDate.getTime(),
    });
  });

  it('reports the selected date', () => {
    const onChange = jest.fn();
    render(<Calendar {...options} onChange={onChange} />);

    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: pickedDate.getTime() } });

    expect(onChange).toHaveBeenCalledWith(pickedDate);
  });

  it.each(['light', 'dark'] as const)('uses the colors of the %s theme', (colorScheme) => {
    render(
      <ColorSchemeContext value={colorScheme}>
        <Calendar {...options} onChange={jest.fn()} />
      </ColorSchemeContext>,
    );

    expect(screen.root.props).toMatchObject({
      themeVariant: colorScheme,
      accentColor: COLORS[colorScheme].accent,
    });
  });
}

if (datePicker.presentation === 'dialog') {
  const { pickDate } = datePicker;

  it('opens a dialog that ends at maximumDate', async () => {
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open');
    mockAndroidDialogDismissal();

    await pickDate(options);

    expect(openDialog).toHaveBeenLastCalledWith(expect.objectContaining(options));
  });

  it('resolves to the selected date', async () => {
    mockAndroidDialogDateChange(pickedDate);

    expect(await pickDate(options)).toEqual(pickedDate);
  });

  it('resolves to null when the dialog is dismissed', async () => {
    mockAndroidDialogDismissal();

    expect(await pickDate(options)).toBeNull();
  });

  it('rejects when the dialog cannot open', async () => {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementationOnce(({ onError }) => onError?.(new Error('E_NO_ACTIVITY')));

    await expect(pickDate(options)).rejects.toThrow('E_NO_ACTIVITY');
  });
}
