import type { ComponentType } from 'react';

export interface DatePickerOptions {
  value: Date;
  maximumDate: Date;
}

export interface InlineDatePickerProps extends DatePickerOptions {
  onChange: (date: Date) => void;
}

/** iOS has a calendar view that the app puts in a sheet; Android has a system dialog. */
export type DatePicker =
  | { presentation: 'inline'; Calendar: ComponentType<InlineDatePickerProps> }
  | {
      presentation: 'dialog';
      /** Resolves to null when the dialog is dismissed. */
      pickDate: (options: DatePickerOptions) => Promise<Date | null>;
    };
