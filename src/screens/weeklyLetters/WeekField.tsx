import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';
import type { WeeklyLetterForm } from '@kvist/contract/weeklyLetters';
import { getIsoWeek, getMondayOfDate, getMondayOfWeek } from '@kvist/contract/weeks';
import { union } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/ui/RowGroup';
import { SelectRow } from '../../components/ui/SelectRow';
import { useWeekFormatters } from '../../hooks/weekFormat';

const WEEK_OFFSETS = range(-2, 13);

export function WeekField({ form }: { form: UseFormReturn<WeeklyLetterForm> }): ReactElement {
  const { t } = useTranslation();
  const { formatWeek, formatWeekDates } = useWeekFormatters();
  const [year, week] = useWatch({ control: form.control, name: ['year', 'week'] });
  const selectedMonday = getMondayOfWeek({ year, week });
  const currentMonday = getMondayOfDate(toSchoolDate(new Date()));
  const nearbyMondays = WEEK_OFFSETS.map(offset => addDaysToDate(currentMonday, offset * 7));

  function selectWeek(monday: string): void {
    const isoWeek = getIsoWeek(monday);
    form.setValue('year', isoWeek.year);
    form.setValue('week', isoWeek.week);
  }

  return (
    <RowGroup>
      <SelectRow
        title={t('weeklyLetters.week')}
        icon={CalendarRange}
        options={union(nearbyMondays, [selectedMonday])
          .sort()
          .map(monday => ({
            value: monday,
            label: `${formatWeek(monday)} · ${formatWeekDates(monday)}`,
            description: monday === currentMonday ? t('weeklyLetters.currentWeek') : undefined,
          }))}
        value={selectedMonday}
        onChange={selectWeek}
      />
    </RowGroup>
  );
}
