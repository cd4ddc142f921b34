import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

/** Values are wall-clock text, YYYY-MM-DD or HH:mm, so the device's time zone does not matter. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  language: string;
  value: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DateTimePickerService {
  /** True when Picker opens its own dialog; otherwise it is drawn inside a sheet. */
  isDialog: boolean;
  Picker: ComponentType<DateTimePickerProps>;
}

function NativePicker({
  mode,
  language,
  value,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const isDate = mode === 'date';
  const iosDisplay = isDate ? 'inline' : 'spinner';
  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      locale={language === 'sv' ? 'sv-SE' : 'en-GB'}
      is24Hour
      value={new Date(isDate ? `${value}T12:00:00` : `2000-01-01T${value}:00`)}
      onValueChange={(_event, date) => onChange(lightFormat(date, isDate ? 'yyyy-MM-dd' : 'HH:mm'))}
      onDismiss={onDismiss}
    />
  );
}

export const nativeDateTimePicker: DateTimePickerService = {
  isDialog: Platform.OS === 'android',
  Picker: NativePicker,
};
