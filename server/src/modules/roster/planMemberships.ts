import { randomUUID } from 'node:crypto';

import type { Role } from '@kvist/contract/roles';
import { groupBy, pull, uniqBy } from 'es-toolkit';

import { createPeriod, diffPeriods, type PeriodColumns } from './periods';
import type { RosterDates, TableChanges } from './types';
import type { DatabaseContext } from '../../context';

interface MembershipKey {
  userId: string;
  schoolId: string;
  groupId: string | null;
  role: Role;
}

type MembershipFields = MembershipKey & { leavingDate: string | null };

export type RosterMembership = MembershipFields & RosterDates;
export type MembershipRow = MembershipFields & PeriodColumns & { id: string };

export interface MembershipPlan {
  storedRows: MembershipRow[];
  changes: TableChanges<MembershipRow>;
}

function getMembershipKey({ userId, schoolId, groupId, role }: MembershipKey): string {
  return `${userId} ${groupId ?? schoolId} ${role}`;
}

/** A changed start date corrects a stored period, unless that period ended before the new start. */
function isCorrectionOf(stored: MembershipRow, membership: RosterMembership, now: string): boolean {
  return stored.endsAt === null || stored.endsAt > createPeriod(membership, now).startsAt;
}

/**
 * Pairs the periods of one person, role and group with the stored ones. `droppedRows` are the
 * person's rows whose group and start date the roster no longer has.
 */
function matchPeriods(
  memberships: RosterMembership[],
  { storedRows = [], droppedRows = [] }: Record<'storedRows' | 'droppedRows', MembershipRow[]>,
  now: string
): MembershipRow[] {
  const startDates = memberships.map(membership => membership.startDate ?? null);
  const unmatchedRows = storedRows.filter(row => !startDates.includes(row.startDate));

  return uniqBy(memberships, membership => membership.startDate).map(membership => {
    const { userId, schoolId, groupId, role, leavingDate, startDate = null } = membership;
    const stored =
      storedRows.find(row => row.startDate === startDate) ??
      unmatchedRows.find(row => isCorrectionOf(row, membership, now));
    pull(unmatchedRows, [stored]);
    // A move that keeps its old start date starts now, or it would open the group's earlier photos.
    const earlierRows = stored ? [stored] : droppedRows.filter(row => row.groupId !== groupId);
    const canBackdate = earlierRows.every(row => row.startDate !== startDate);
    const period = createPeriod(membership, stored?.startsAt ?? now, { canBackdate });
    const id = stored?.id ?? randomUUID();
    return { id, userId, schoolId, groupId, role, leavingDate, ...period };
  });
}

export async function planMemberships(
  { db, clock }: DatabaseContext,
  schoolIds: string[],
  memberships: RosterMembership[]
): Promise<MembershipPlan> {
  const now = clock.getCurrentTime().toISOString();
  const rows = await db<MembershipRow>('memberships')
    .whereIn('schoolId', schoolIds)
    .whereRaw('(is_in_roster or start_date is not null)');
  const storedRows = rows.filter(row => row.isInRoster);
  const storedRowsByKey = groupBy(storedRows, getMembershipKey);
  const membershipsByKey = groupBy(memberships, getMembershipKey);
  const isDropped = (row: MembershipRow): boolean =>
    !membershipsByKey[getMembershipKey(row)]?.some(
      ({ startDate = null }) => startDate === row.startDate
    );
  const droppedRowsByUserId = groupBy(rows.filter(isDropped), row => row.userId);
  const importedRows = Object.entries(membershipsByKey).flatMap(([key, periods]) =>
    matchPeriods(
      periods,
      { storedRows: storedRowsByKey[key], droppedRows: droppedRowsByUserId[periods[0].userId] },
      now
    )
  );
  return { storedRows, changes: diffPeriods(storedRows, importedRows, now) };
}
