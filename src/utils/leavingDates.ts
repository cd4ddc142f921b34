import { LEAVING_REMINDER_DAYS, type LinkedChild } from '@kvist/contract/people';
import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';

/** Returns the child's leaving date once it is near enough for a reminder. */
export function findUpcomingLeavingDate({ leavingDate }: LinkedChild): string | undefined {
  const lastDate = addDaysToDate(toSchoolDate(new Date()), LEAVING_REMINDER_DAYS);
  return leavingDate && leavingDate <= lastDate ? leavingDate : undefined;
}
