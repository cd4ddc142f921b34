import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
// Not @date-fns/tz, which needs Intl polyfills and time zone data on Hermes.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

export const SCHOOL_TIME_ZONE = 'Europe/Stockholm';

/**
 * Returns a Date whose local calendar fields show `instant` in Europe/Stockholm. It is for reading
 * and formatting those fields only: its own instant is shifted.
 */
export function toSchoolTime(instant: Date | string): Date {
  return toZonedTime(new Date(instant), SCHOOL_TIME_ZONE);
}

/** Returns the Europe/Stockholm calendar date of `instant` as YYYY-MM-DD. */
export function toSchoolDate(instant: Date | string): string {
  return lightFormat(toSchoolTime(instant), 'yyyy-MM-dd');
}

/** Returns the instant of `time` (HH:mm) on `date` (YYYY-MM-DD) in Europe/Stockholm. */
export function toSchoolInstant(date: string, time: string): Date {
  return fromZonedTime(`${date}T${time}`, SCHOOL_TIME_ZONE);
}

export function getStartOfSchoolDate(date: string): Date {
  return toSchoolInstant(date, '00:00');
}

export function addDaysToDate(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}
