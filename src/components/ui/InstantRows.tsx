import { toSchoolDate, toSchoolInstant } from '@kvist/contract/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeRow } from './DateTimeRow';
import { useFormatters } from '../../hooks/format';

interface InstantRowsProps {
  /** An ISO instant. */
  value: string;
  onChange: (value: string) => void;
}

/** A date row and a time row that edit one instant in Europe/Stockholm. Place it in a `RowGroup`. */
export function InstantRows({ value, onChange }: InstantRowsProps): ReactElement {
  const { t } = useTranslation();
  const date = toSchoolDate(value);
  const time = useFormatters().formatPattern(value, 'HH:mm');
  return (
    <>
      <DateTimeRow
        title={t('instant.date')}
        mode="date"
        value={date}
        onChange={newDate => onChange(toSchoolInstant(newDate, time).toISOString())}
      />
      <View className="border-t border-border" />
      <DateTimeRow
        title={t('instant.time')}
        mode="time"
        value={time}
        onChange={newTime => onChange(toSchoolInstant(date, newTime).toISOString())}
      />
    </>
  );
}
