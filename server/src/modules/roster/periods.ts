import { addDaysToDate, getStartOfSchoolDate } from '@kvist/contract/time';
import { memoize } from 'es-toolkit';

import { diffRows } from './changes';
import type { RosterDates, TableChanges } from './types';

/** The columns that memberships and guardian links share. Instants are ISO 8601 in UTC. */
export interface PeriodColumns {
  startDate: string | null;
  endDate: string | null;
  startsAt: string;
  endsAt: string | null;
  isInRoster: boolean;
}

// Time zone conversion is slow, and a roster repeats a few dates on every row.
const getStartInstant = memoize((date: string) => getStartOfSchoolDate(date).toISOString());
const getEndInstant = memoize((date: string) => getStartInstant(addDaysToDate(date, 1)));

/**
 * `endDate` is inclusive. Without `startDate`, the period starts at `defaultStartsAt`. Unless
 * `canBackdate`, it never starts before that.
 */
export function createPeriod(
  { startDate, endDate }: RosterDates,
  defaultStartsAt: string,
  { canBackdate = true } = {}
): PeriodColumns {
  const datedStartsAt = startDate ? getStartInstant(startDate) : defaultStartsAt;
  const startsAt = canBackdate || datedStartsAt > defaultStartsAt ? datedStartsAt : defaultStartsAt;
  const endsAt = endDate ? getEndInstant(endDate) : null;
  return {
    startDate: startDate ?? null,
    endDate: endDate ?? null,
    startsAt: endsAt && endsAt < startsAt ? endsAt : startsAt,
    endsAt,
    isInRoster: true,
  };
}

/** A period that has not started becomes empty; one that has already ended keeps its end. */
function endPeriod<Row extends PeriodColumns>(row: Row, now: string): Row {
  const latestEnd = row.startsAt > now ? row.startsAt : now;
  const endsAt = row.endsAt && row.endsAt < latestEnd ? row.endsAt : latestEnd;
  return { ...row, endsAt, isInRoster: false };
}

/** Like `diffRows`, and ends the stored rows that the roster no longer has. */
export function diffPeriods<Row extends PeriodColumns & { id: string }>(
  storedRows: Row[],
  importedRows: Row[],
  now: string
): TableChanges<Row> {
  const importedIds = new Set(importedRows.map(row => row.id));
  const missingRows = storedRows.filter(row => row.isInRoster && !importedIds.has(row.id));
  return {
    ...diffRows(storedRows, importedRows),
    ended: missingRows.map(row => endPeriod(row, now)),
  };
}
