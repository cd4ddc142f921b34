import {
  planGuardianLinks,
  type GuardianLinkPlan,
  type RosterGuardianLink,
} from './planGuardianLinks';
import { planMemberships, type MembershipPlan, type RosterMembership } from './planMemberships';
import { planPeople, type PeoplePlan } from './planPeople';
import { planUnits, type UnitPlan } from './planUnits';
import type { RosterEntry, TableChanges } from './types';
import { isChildRole, validateEntries } from './validateEntries';
import type { CliContext } from '../../context';
import { throwIfIssues, type ImportIssue } from '../spreadsheets/importErrors';

export interface Roster {
  entries: RosterEntry[];
  /** Errors found while reading the source. They are reported together with the import's own. */
  issues: ImportIssue[];
}

export interface ImportPlan {
  units: UnitPlan;
  people: PeoplePlan;
  rosterMemberships: RosterMembership[];
  rosterGuardianLinks: RosterGuardianLink[];
  memberships: MembershipPlan;
  guardianLinks: GuardianLinkPlan;
}

/** Compares the roster with the database and writes nothing. */
export async function planImport(context: CliContext, roster: Roster): Promise<ImportPlan> {
  const { entries } = roster;
  const issues = [...roster.issues, ...validateEntries(entries)];
  const units = await planUnits(
    context.db,
    entries.filter(entry => entry.role !== 'parent'),
    issues
  );
  const people = await planPeople(context, entries, issues);
  throwIfIssues(issues);

  // planPeople covers every personId, and validateEntries has checked every childId.
  const getUserId = (rosterId: string): string => people.peopleByRosterId.get(rosterId)!.row.id;
  const rosterMemberships = units.placements.map(({ entry, schoolId, groupId }) => {
    const { personId, role, startDate, endDate, leavingDate = endDate ?? null } = entry;
    const userId = getUserId(personId);
    return { userId, schoolId, groupId, role, startDate, endDate, leavingDate };
  });
  const rosterGuardianLinks = entries
    .filter(entry => entry.role === 'parent')
    .map(({ personId, childId, startDate, endDate }) => ({
      guardianUserId: getUserId(personId),
      childUserId: getUserId(childId),
      startDate,
      endDate,
    }));

  const schoolIds = units.namedSchools.map(school => school.id);
  const childIds = rosterMemberships
    .filter(({ role }) => isChildRole(role))
    .map(({ userId }) => userId);
  return {
    units,
    people,
    rosterMemberships,
    rosterGuardianLinks,
    memberships: await planMemberships(context, schoolIds, rosterMemberships),
    guardianLinks: await planGuardianLinks(context, { schoolIds, childIds }, rosterGuardianLinks),
  };
}

export type RosterTable = 'schools' | 'groups' | 'users' | 'memberships' | 'guardian_links';

/** In the order in which the foreign keys let them be written. */
export function getChangesByTable(plan: ImportPlan): Record<RosterTable, TableChanges<object>> {
  return {
    schools: plan.units.schools,
    groups: plan.units.groups,
    users: plan.people.users,
    memberships: plan.memberships.changes,
    guardian_links: plan.guardianLinks.changes,
  };
}
