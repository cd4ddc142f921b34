import { mapValues } from 'es-toolkit';

import { listGuardianIds } from './people';
import type { ProviderData, Reference } from './schemas';
import type { ImportIssue } from '../../spreadsheets/importErrors';

/** Checks the references that the import follows, so that the mapping can rely on them. */
export function findDanglingReferences(data: ProviderData): ImportIssue[] {
  const idsByCollection = mapValues(data, records => new Set(records.map(({ id }) => id)));
  const issues: ImportIssue[] = [];

  function checkReference(
    location: string,
    column: string,
    reference: Reference | undefined,
    collection: keyof ProviderData
  ): void {
    if (!reference || idsByCollection[collection].has(reference.id)) return;
    issues.push({ location, column, message: `${reference.id} is not in /${collection}` });
  }

  for (const person of data.persons) {
    for (const id of listGuardianIds(person)) {
      checkReference(`persons/${person.id}`, 'responsibles', { id }, 'persons');
    }
  }
  for (const { id, organisation, groupMemberships } of data.groups) {
    checkReference(`groups/${id}`, 'organisation', organisation, 'organisations');
    for (const { person } of groupMemberships) {
      checkReference(`groups/${id}`, 'groupMemberships', person, 'persons');
    }
  }
  for (const { id, child, placedAt, group } of data.placements) {
    checkReference(`placements/${id}`, 'child', child, 'persons');
    checkReference(`placements/${id}`, 'placedAt', placedAt, 'organisations');
    checkReference(`placements/${id}`, 'group', group, 'groups');
  }
  for (const { id, person, dutyAt, assignmentRole } of data.duties) {
    checkReference(`duties/${id}`, 'person', person, 'persons');
    checkReference(`duties/${id}`, 'dutyAt', dutyAt, 'organisations');
    for (const { group } of assignmentRole) {
      checkReference(`duties/${id}`, 'assignmentRole', group, 'groups');
    }
  }
  for (const { id, groups, teachers } of data.activities) {
    for (const group of groups) checkReference(`activities/${id}`, 'groups', group, 'groups');
    for (const { duty } of teachers) checkReference(`activities/${id}`, 'teachers', duty, 'duties');
  }
  return issues;
}
