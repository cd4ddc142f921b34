import { getISODay } from 'date-fns/getISODay';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { addDaysToDate } from './time';

export const isoWeekSchema = z.object({
  /** The ISO week-year: 2027-01-01 is in week 53 of 2026. */
  year: z.int().min(2000).max(2200),
  week: z.int().min(1).max(53),
});

export type IsoWeek = z.infer<typeof isoWeekSchema>;

/** Returns the ISO week of `date` (YYYY-MM-DD). */
export function getIsoWeek(date: string): IsoWeek {
  const day = parseISO(date);
  return { year: getISOWeekYear(day), week: getISOWeek(day) };
}

/** Returns 52 or 53. 28 December is always in the last week. */
export function countIsoWeeks(year: number): number {
  return getIsoWeek(`${year}-12-28`).week;
}

/** Returns the Monday on or before `date`, as YYYY-MM-DD. */
export function getMondayOfDate(date: string): string {
  return addDaysToDate(date, 1 - getISODay(parseISO(date)));
}

/** Returns the week's Monday as YYYY-MM-DD. 4 January is always in week 1. */
export function getMondayOfWeek({ year, week }: IsoWeek): string {
  return addDaysToDate(getMondayOfDate(`${year}-01-04`), (week - 1) * 7);
}
