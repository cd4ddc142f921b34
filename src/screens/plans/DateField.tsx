import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { DateTimeRow } from '../../components/ui/DateTimeRow';

interface DateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  title: string;
  onChanged?: () => void;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  title,
  onChanged,
}: DateFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  function selectDate(date: string): void {
    field.onChange(date);
    onChanged?.();
  }

  return (
    <DateTimeRow
      title={title}
      mode="date"
      value={field.value}
      onChange={selectDate}
      errorMessage={fieldState.error?.message}
    />
  );
}
