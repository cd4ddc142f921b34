import type { Period } from '@kvist/contract/plans';
import { toSchoolDate } from '@kvist/contract/time';

/** The spring term starts in January and the autumn term in August. Dates are YYYY-MM-DD. */
export function getTermStart(date: string): string {
  const year = date.slice(0, 4);
  return date < `${year}-08-01` ? `${year}-01-01` : `${year}-08-01`;
}

export function getSchoolYearStart(date: string): string {
  const year = Number(date.slice(0, 4));
  return date < `${year}-08-01` ? `${year - 1}-08-01` : `${year}-08-01`;
}

export function getTerm(date: string): Period {
  const startDate = getTermStart(date);
  const year = date.slice(0, 4);
  return { startDate, endDate: startDate === `${year}-01-01` ? `${year}-07-31` : `${year}-12-31` };
}

export function getCurrentTerm(): Period {
  return getTerm(toSchoolDate(new Date()));
}
