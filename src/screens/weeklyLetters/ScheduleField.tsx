import { addDaysToDate, toSchoolDate, toSchoolInstant } from '@kvist/contract/time';
import type { WeeklyLetterForm } from '@kvist/contract/weeklyLetters';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InstantRows } from '../../components/ui/InstantRows';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';

function getDefaultPublishAt(): string {
  return toSchoolInstant(addDaysToDate(toSchoolDate(new Date()), 1), '15:00').toISOString();
}

export function ScheduleField({ control }: { control: Control<WeeklyLetterForm> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'publishAt' });
  return (
    <RowGroup>
      <SwitchRow
        icon={CalendarClock}
        label={t('weeklyLetters.publishLater')}
        value={field.value !== null}
        onChange={isOn => field.onChange(isOn ? getDefaultPublishAt() : null)}
      />
      {field.value !== null && <InstantRows value={field.value} onChange={field.onChange} />}
    </RowGroup>
  );
}
