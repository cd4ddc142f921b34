import type { ReactElement } from 'react';

import type {
  DateTimePickerProps,
  DateTimePickerService,
} from '../../src/services/device/dateTimePicker';

const INPUT_STYLE = {
  padding: 12,
  border: '1px solid var(--color-input-border)',
  borderRadius: 12,
  background: 'var(--color-surface)',
  color: 'var(--color-text)',
  font: '18px Inter_400Regular, sans-serif',
};

function BrowserPicker({ mode, label, value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={INPUT_STYLE}
    />
  );
}

export const browserDateTimePicker: DateTimePickerService = {
  isDialog: false,
  Picker: BrowserPicker,
};
