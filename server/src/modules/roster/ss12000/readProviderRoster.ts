import { toSchoolDate } from '@kvist/contract/time';
import { keyBy, memoize } from 'es-toolkit';

import { listChildMemberships } from './childMemberships';
import { fetchProviderData, type Provider } from './client';
import { mergeMemberships } from './dateRanges';
import { getProtectionByPersonId, listGuardianIds, toPersonFields } from './people';
import { findDanglingReferences } from './references';
import { listStaffMemberships } from './staffMemberships';
import { selectImportedGroups } from './units';
import type { Clock } from '../../../context';
import { throwIfIssues } from '../../spreadsheets/importErrors';
import type { Roster } from '../planImport';
import { isChildRole } from '../validateEntries';

interface ProviderRoster extends Roster {
  /** Data that was left out without stopping the import. */
  warnings: string[];
}

/** Reads an SS 12000 provider into the entries that a roster file would give. */
export async function readProviderRoster(
  provider: Provider,
  clock: Clock
): Promise<ProviderRoster> {
  const data = await fetchProviderData(provider);
  throwIfIssues(findDanglingReferences(data), 'field');

  const personsById = keyBy(data.persons, ({ id }) => id);
  const isAlive = (personId: string): boolean => personsById[personId].personStatus !== 'avliden';
  const groupsById = selectImportedGroups(data);
  const memberships = mergeMemberships([
    ...listChildMemberships(data, groupsById, toSchoolDate(clock.getCurrentTime())),
    ...listStaffMemberships(data, groupsById),
  ]).filter(({ personId }) => isAlive(personId));
  if (memberships.length === 0) {
    throw new Error('Nothing was imported. The provider has no class or department with members');
  }

  const childIds = new Set(
    memberships.filter(({ role }) => isChildRole(role)).map(({ personId }) => personId)
  );
  const guardianLinks = [...childIds].flatMap(childId =>
    listGuardianIds(personsById[childId])
      .filter(isAlive)
      .map(personId => ({
        location: `persons/${personId}`,
        role: 'parent' as const,
        personId,
        childId,
      }))
  );

  const warnings = data.placements
    .filter(({ child }) => !childIds.has(child.id) && isAlive(child.id))
    .map(({ id }) => `placements/${id}: the child has no group and was left out`);
  const protectionByPersonId = getProtectionByPersonId(data);
  // Memoized, so that a person with several entries gets each warning once.
  const getPersonFields = memoize((personId: string) => ({
    ...toPersonFields(personsById[personId], warnings),
    isProtected: protectionByPersonId.get(personId),
  }));
  const entries = [...memberships, ...guardianLinks].map(entry => ({
    ...entry,
    person: getPersonFields(entry.personId),
  }));
  return { entries, issues: [], warnings };
}
