import { toSchoolDate } from '@kvist/contract/time';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useFormatters } from '../../hooks/format';
import { useServices } from '../../hooks/runtime';

interface DateTimeRowProps {
  title: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. */
  value: string | null;
  onChange: (value: string) => void;
  errorMessage?: string;
}

/** A row that opens the platform's date or time picker. */
export function DateTimeRow({
  title,
  mode,
  value,
  onChange,
  errorMessage,
}: DateTimeRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { isDialog, Picker } = useServices().dateTimePicker;
  const { formatDay } = useFormatters();
  const [pickerValue, setPickerValue] = useState<string>();
  const isDate = mode === 'date';
  const closePicker = (): void => setPickerValue(undefined);

  function confirmValue(selectedValue: string): void {
    closePicker();
    onChange(selectedValue);
  }

  function renderPicker(currentValue: string): ReactElement {
    const picker = (
      <Picker
        mode={mode}
        label={title}
        language={i18n.language}
        value={currentValue}
        onChange={isDialog ? confirmValue : setPickerValue}
        onDismiss={closePicker}
      />
    );
    if (isDialog) return picker;
    return (
      <Sheet
        isOpen
        title={title}
        onClose={closePicker}
        footer={<Button label={t('common.done')} onPress={() => confirmValue(currentValue)} />}
      >
        <View className="items-center">{picker}</View>
      </Sheet>
    );
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={(value && isDate ? formatDay(value) : value) ?? t('common.choose')}
        leading={<Icon icon={isDate ? Calendar : Clock} size={22} />}
        onPress={() => setPickerValue(value ?? (isDate ? toSchoolDate(new Date()) : '15:00'))}
      >
        <FieldError message={errorMessage} />
      </ListRow>
      {pickerValue !== undefined && renderPicker(pickerValue)}
    </>
  );
}
