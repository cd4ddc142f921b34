import type { Role, SchoolKind } from '@kvist/contract/roles';

import type { RosterEntry } from './types';
import type { ImportIssue } from '../spreadsheets/importErrors';

const ROLES_BY_SCHOOL_KIND: Record<SchoolKind, Role[]> = {
  preschool: ['preschoolTeacher', 'child', 'admin'],
  school: ['teacher', 'student', 'admin'],
};

export function isChildRole(role: Role): boolean {
  return role === 'child' || role === 'student';
}

/** Finds the errors that do not depend on the stored roster. */
export function validateEntries(entries: RosterEntry[]): ImportIssue[] {
  const childIds = new Set(
    entries.filter(({ role }) => isChildRole(role)).map(entry => entry.personId)
  );
  const issues: ImportIssue[] = [];

  for (const entry of entries) {
    const { location, startDate, endDate } = entry;
    const addIssue = (column: string, message: string): void => {
      issues.push({ location, column, message });
    };
    if (startDate && endDate && endDate < startDate) {
      addIssue('end_date', `${endDate} is before start_date (${startDate})`);
    }
    if (entry.role === 'parent') {
      if (!childIds.has(entry.childId) || entry.childId === entry.personId) {
        addIssue('guardian_of', `"${entry.childId}" has no valid row as a child or student`);
      }
      continue;
    }
    if (!ROLES_BY_SCHOOL_KIND[entry.school.kind].includes(entry.role)) {
      addIssue('role', `${entry.role} is not a role in school_kind ${entry.school.kind}`);
    }
    if (isChildRole(entry.role) && !entry.group)
      addIssue('group', `Required for role ${entry.role}`);
  }
  return issues;
}
