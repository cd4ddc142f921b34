import { getStartOfSchoolDate, toSchoolTime } from '@kvist/contract/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { sv } from 'date-fns/locale/sv';
import { upperFirst } from 'es-toolkit/string';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Every `value` is an ISO instant or a YYYY-MM-DD date, and is shown in Europe/Stockholm. */
export interface Formatters {
  /** Formats with a date-fns pattern. */
  formatPattern(value: string, pattern: string): string;
  /** "Today", "Yesterday", "Tomorrow" or "Mon 11 Jan", with the year when it is not this one. */
  formatDay(value: string): string;
  /** "Yesterday 14:20". */
  formatDayAndTime(value: string): string;
  /** "Elsa, Nora and Yusuf". */
  formatList(items: string[]): string;
  formatBytes(bytes: number): string;
}

function parseValue(value: string): Date {
  return toSchoolTime(value.includes('T') ? value : getStartOfSchoolDate(value));
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  return useMemo(() => {
    function formatPattern(value: string, pattern: string): string {
      // The Swedish locale ends abbreviated months with a full stop, which the design omits.
      return format(parseValue(value), pattern, { locale: language === 'sv' ? sv : enGB }).replace(
        /\./g,
        ''
      );
    }

    function formatDay(value: string): string {
      const today = toSchoolTime(new Date());
      const dayOffset = differenceInCalendarDays(parseValue(value), today);
      if (dayOffset === 0) return t('common.today');
      if (dayOffset === -1) return t('common.yesterday');
      if (dayOffset === 1) return t('common.tomorrow');
      const isThisYear = parseValue(value).getFullYear() === today.getFullYear();
      return upperFirst(formatPattern(value, isThisYear ? 'EEE d MMM' : 'd MMM yyyy'));
    }

    function formatList(items: string[]): string {
      if (items.length < 2) return items.join('');
      return `${items.slice(0, -1).join(', ')} ${t('common.and')} ${items[items.length - 1]}`;
    }

    function formatBytes(bytes: number): string {
      if (bytes < 1024 * 1024) return `${Math.ceil(bytes / 1024)} kB`;
      return `${(bytes / 1024 / 1024).toLocaleString(language, { maximumFractionDigits: 1 })} MB`;
    }

    return {
      formatPattern,
      formatDay,
      formatDayAndTime: value => `${formatDay(value)} ${formatPattern(value, 'HH:mm')}`,
      formatList,
      formatBytes,
    };
  }, [t, language]);
}
