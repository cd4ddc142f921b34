import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';

export function getDateInDays(dayCount) {
  return addDaysToDate(toSchoolDate(new Date()), dayCount);
}

/** The offsets are days from today. */
export function buildPeriod(startOffset, endOffset = startOffset) {
  return { startDate: getDateInDays(startOffset), endDate: getDateInDays(endOffset) };
}
