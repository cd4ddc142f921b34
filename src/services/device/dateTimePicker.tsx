import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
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

function parseValue(mode: DateTimePickerProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2000-01-01T${value}:00`);
}

function formatValue(mode: DateTimePickerProps['mode'], date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function IosPicker({ mode, language, value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={language === 'sv' ? 'sv-SE' : 'en-GB'}
      value={parseValue(mode, value)}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
    />
  );
}

/** Opens the dialog once. The library's component resets the selection when a callback changes. */
function AndroidPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps): null {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      is24Hour: true,
      value: parseValue(mode, value),
      onValueChange: (_event, date) => handleChange(formatValue(mode, date)),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);

  return null;
}

export const nativeDateTimePicker: DateTimePickerService =
  Platform.OS === 'android'
    ? { isDialog: true, Picker: AndroidPicker }
    : { isDialog: false, Picker: IosPicker };
