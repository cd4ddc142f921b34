import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { toSchoolDate } from './time';

/** Returns the Europe/Stockholm calendar month of `instant` as YYYY-MM. */
export function toSchoolMonth(instant: Date): string {
  return toSchoolDate(instant).slice(0, 7);
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}
