import { addDaysToDate, toSchoolDate, toSchoolInstant } from '@kvist/contract/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '../../components/ui/DateTimeRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useFormatters } from '../../hooks/format';

const DEFAULT_DAYS_UNTIL_DUE = 7;
const DEFAULT_DUE_TIME = '16:00';

export function getDefaultDueAt(startInstant: Date | string): string {
  const date = addDaysToDate(toSchoolDate(startInstant), DEFAULT_DAYS_UNTIL_DUE);
  return toSchoolInstant(date, DEFAULT_DUE_TIME).toISOString();
}

interface DeadlineFieldProps {
  value: string;
  onChange: (dueAt: string) => void;
  errorMessage?: string;
}

/** Edits an instant as a date and a time in Europe/Stockholm, whatever the device's time zone. */
export function DeadlineField({ value, onChange, errorMessage }: DeadlineFieldProps): ReactElement {
  const { t } = useTranslation();
  const date = toSchoolDate(value);
  const time = useFormatters().formatPattern(value, 'HH:mm');
  return (
    <RowGroup>
      <DateTimeRow
        title={t('assignments.dueDate')}
        mode="date"
        value={date}
        onChange={newDate => onChange(toSchoolInstant(newDate, time).toISOString())}
        errorMessage={errorMessage}
      />
      <DateTimeRow
        title={t('assignments.dueTime')}
        mode="time"
        value={time}
        onChange={newTime => onChange(toSchoolInstant(date, newTime).toISOString())}
      />
    </RowGroup>
  );
}
