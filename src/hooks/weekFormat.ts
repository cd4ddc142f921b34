import { addDaysToDate } from '@kvist/contract/time';
import { getIsoWeek, getMondayOfDate } from '@kvist/contract/weeks';
import { useTranslation } from 'react-i18next';

import { useFormatters } from './format';

/** `date` is any day of the week, as YYYY-MM-DD. */
interface WeekFormatters {
  /** "Week 2". */
  formatWeek(date: string): string;
  /** "11 Jan – 17 Jan 2027". */
  formatWeekDates(date: string): string;
}

export function useWeekFormatters(): WeekFormatters {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  return {
    formatWeek: date => t('weeklyLetters.weekNumber', { week: getIsoWeek(date).week }),
    formatWeekDates(date) {
      const monday = getMondayOfDate(date);
      const sunday = addDaysToDate(monday, 6);
      return `${formatPattern(monday, 'd MMM')} – ${formatPattern(sunday, 'd MMM yyyy')}`;
    },
  };
}
