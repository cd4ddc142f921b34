import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

export const SCHOOL_TIME_ZONE = 'Europe/Stockholm';

/** Returns a Date whose calendar fields are in Europe/Stockholm on every device. */
export function toSchoolTime(instant: Date | string): TZDate {
  return new TZDate(new Date(instant), SCHOOL_TIME_ZONE);
}

/** Returns the Europe/Stockholm calendar date of `instant` as YYYY-MM-DD. */
export function toSchoolDate(instant: Date | string): string {
  return lightFormat(toSchoolTime(instant), 'yyyy-MM-dd');
}

/** Returns the instant of `time` (HH:mm) on `date` (YYYY-MM-DD) in Europe/Stockholm. */
export function toSchoolInstant(date: string, time: string): Date {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, SCHOOL_TIME_ZONE).getTime());
}

export function getStartOfSchoolDate(date: string): Date {
  return toSchoolInstant(date, '00:00');
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toSchoolDate(addDays(toSchoolTime(getStartOfSchoolDate(date)), dayCount));
}
