import { groupBy } from 'es-toolkit';
import type { Knex } from 'knex';

import { getGuardianLinkKey, type GuardianLinkRow } from './planGuardianLinks';
import type { ImportPlan } from './planImport';
import { queryRows } from '../../db/query';
import type { ImportIssue } from '../spreadsheets/importErrors';

const MAX_REMOVAL_SHARE = 0.2;

/** Two schools can use the same id for different people, who must never merge. */
export async function findIdCollisions(db: Knex, plan: ImportPlan): Promise<ImportIssue[]> {
  const storedLinkKeys = new Set(plan.guardianLinks.storedRows.map(getGuardianLinkKey));
  const membershipsByUserId = groupBy(plan.rosterMemberships, membership => membership.userId);
  const linksByGuardianId = groupBy(plan.rosterGuardianLinks, link => link.guardianUserId);
  const unconfirmedPeople = [...plan.people.peopleByRosterId.values()].filter(
    person => !person.isIdentityConfirmed
  );
  const knownSchools = await queryRows<{ userId: string; schoolId: string }>(
    db,
    `select user_id, school_id from memberships where user_id = any(:userIds)
     union
     select guardian_user_id, school_id from guardian_links
     join memberships on memberships.user_id = child_user_id where guardian_user_id = any(:userIds)`,
    { userIds: unconfirmedPeople.map(person => person.row.id) }
  );
  const knownKeys = new Set(knownSchools.map(({ userId, schoolId }) => `${userId} ${schoolId}`));

  function isKnownInRosterSchools(userId: string): boolean {
    const links = linksByGuardianId[userId] ?? [];
    // The same id as guardian of the same child is the same person.
    if (links.some(link => storedLinkKeys.has(getGuardianLinkKey(link)))) return true;
    return [userId, ...links.map(link => link.childUserId)]
      .flatMap(memberId => membershipsByUserId[memberId] ?? [])
      .some(({ schoolId }) => knownKeys.has(`${userId} ${schoolId}`));
  }

  return unconfirmedPeople
    .filter(person => !isKnownInRosterSchools(person.row.id))
    .map(({ location, row }) => ({
      location,
      column: 'id',
      message: `"${row.rosterId}" belongs to a person in another school, and neither personal_number nor name and birth_date match`,
    }));
}

/** Refuses a roster that looks truncated. */
export function requireFewRemovals({ units, memberships, guardianLinks }: ImportPlan): void {
  const storedBySchoolId = groupBy(memberships.storedRows, row => row.schoolId);
  const endedBySchoolId = groupBy(memberships.changes.ended, row => row.schoolId);
  const storedLinks = guardianLinks.storedRows.filter(link => link.isInRoster);
  const lines: string[] = [];

  for (const { id, name } of units.namedSchools) {
    const stored = storedBySchoolId[id] ?? [];
    const endedCount = endedBySchoolId[id]?.length ?? 0;
    if (endedCount > stored.length * MAX_REMOVAL_SHARE) {
      lines.push(`  ${name}: ${endedCount} of ${stored.length} memberships`);
    }
    const memberIds = new Set(stored.map(row => row.userId));
    const countLinks = (links: GuardianLinkRow[]): number =>
      links.filter(link => memberIds.has(link.childUserId)).length;
    const endedLinkCount = countLinks(guardianLinks.changes.ended);
    if (endedLinkCount > 0 && endedLinkCount > countLinks(storedLinks) * MAX_REMOVAL_SHARE) {
      lines.push(`  ${name}: ${endedLinkCount} of ${countLinks(storedLinks)} guardian links`);
    }
  }
  if (lines.length === 0) return;
  throw new Error(
    [
      'Nothing was imported. The roster would end more than 20% of:',
      ...lines,
      'If that is intended, pass --allow-removals.',
    ].join('\n')
  );
}
