import { randomUUID } from 'node:crypto';

import type { SchoolKind } from '@kvist/contract/roles';
import { groupBy, sortBy } from 'es-toolkit';
import type { Knex } from 'knex';

import { diffRows } from './changes';
import type { MembershipEntry, TableChanges, UnitReference } from './types';
import type { ImportIssue } from '../spreadsheets/importErrors';

interface UnitRow {
  id: string;
  rosterId: string | null;
  name: string;
}

export interface SchoolRow extends UnitRow {
  kind: SchoolKind;
}

interface GroupRow extends UnitRow {
  schoolId: string;
  department: string | null;
}

export interface Placement {
  entry: MembershipEntry;
  schoolId: string;
  groupId: string | null;
}

export interface UnitPlan {
  /** The schools that the roster names. */
  namedSchools: SchoolRow[];
  placements: Placement[];
  schools: TableChanges<SchoolRow>;
  groups: TableChanges<GroupRow>;
}

/** Matches by roster id; otherwise by name, unless the row already has another roster id. */
function findUnits<Row extends UnitRow>(rows: Row[], { rosterId, name }: UnitReference): Row[] {
  const rowsWithId = rows.filter(row => row.rosterId === rosterId);
  if (rowsWithId.length > 0) return rowsWithId;
  return rows.filter(
    row => row.name.toLowerCase() === name.toLowerCase() && !(rosterId && row.rosterId)
  );
}

/** Returns the updated or new row of each school or group that `entries` refer to. */
function resolveUnits<Row extends UnitRow>(
  column: 'school' | 'group',
  entries: MembershipEntry[],
  storedRows: Row[],
  createRow: (unit: UnitRow, entry: MembershipEntry) => Row,
  issues: ImportIssue[]
): Map<Row, MembershipEntry[]> {
  const rows = storedRows.map(row => ({ ...row }));
  const entriesByRow = new Map<Row, MembershipEntry[]>();
  const entryLists = Object.values(
    groupBy(entries, entry => JSON.stringify([entry[column]?.rosterId, entry[column]?.name]))
  );
  // References with a roster id go first, so that a renamed unit frees its old name.
  for (const entryList of sortBy(entryLists, [([entry]) => (entry[column]?.rosterId ? 0 : 1)])) {
    const [entry] = entryList;
    const reference = entry[column];
    if (!reference) continue;
    const { location } = entry;
    const { rosterId = null, name } = reference;

    const matches = findUnits(rows, reference);
    if (matches.length > 1) {
      issues.push({ location, column, message: `"${name}" is ambiguous; add ${column}_id` });
    }
    const row = matches[0] ?? createRow({ id: randomUUID(), rosterId, name }, entry);
    if (matches.length === 0) rows.push(row);
    if (entriesByRow.has(row) && row.name.toLowerCase() !== name.toLowerCase()) {
      const message = `"${name}" differs from "${row.name}" with the same ${column}_id`;
      issues.push({ location, column, message });
    }
    if (rosterId && !entriesByRow.has(row)) Object.assign(row, { rosterId, name });
    entriesByRow.set(row, (entriesByRow.get(row) ?? []).concat(entryList));
  }
  return entriesByRow;
}

function resolveDepartment(
  group: GroupRow,
  entries: MembershipEntry[],
  issues: ImportIssue[]
): string | null {
  if (entries.every(entry => entry.group?.department === undefined)) return group.department;
  const department = entries.find(entry => entry.group?.department)?.group?.department ?? null;
  for (const { location, group: reference } of entries) {
    if (reference?.department && reference.department.toLowerCase() !== department?.toLowerCase()) {
      const message = `Group "${group.name}" is also in department "${department}"; add group_id if they are two groups`;
      issues.push({ location, column: 'department', message });
    }
  }
  return department;
}

/** Departments are compared by name, so every group in one must use the same letter case. */
function unifyDepartmentSpelling(department: string | null, groups: GroupRow[]): string | null {
  const match = groups.find(group => group.department?.toLowerCase() === department?.toLowerCase());
  return match?.department ?? department;
}

export async function planUnits(
  db: Knex,
  entries: MembershipEntry[],
  issues: ImportIssue[]
): Promise<UnitPlan> {
  const storedSchools = await db<SchoolRow>('schools').select('id', 'rosterId', 'name', 'kind');
  const storedGroups = await db<GroupRow>('groups').select(
    'id',
    'rosterId',
    'name',
    'schoolId',
    'department'
  );
  const entriesBySchool = resolveUnits(
    'school',
    entries,
    storedSchools,
    (unit, entry) => ({ ...unit, kind: entry.school.kind }),
    issues
  );

  const placements: Placement[] = [];
  const groups: GroupRow[] = [];
  for (const [{ id: schoolId, name, kind }, schoolEntries] of entriesBySchool) {
    for (const entry of schoolEntries) {
      if (entry.school.kind !== kind) {
        issues.push({
          location: entry.location,
          column: 'school_kind',
          message: `"${name}" is a ${kind}`,
        });
      }
      if (!entry.group) placements.push({ entry, schoolId, groupId: null });
    }
    const schoolGroups = storedGroups.filter(group => group.schoolId === schoolId);
    const entriesByGroup = resolveUnits(
      'group',
      schoolEntries,
      schoolGroups,
      unit => ({ ...unit, schoolId, department: null }),
      issues
    );
    for (const [group, groupEntries] of entriesByGroup) {
      const department = resolveDepartment(group, groupEntries, issues);
      group.department = unifyDepartmentSpelling(department, schoolGroups);
      schoolGroups.push(group);
      groups.push(group);
      for (const entry of groupEntries) placements.push({ entry, schoolId, groupId: group.id });
    }
  }

  const namedSchools = [...entriesBySchool.keys()];
  return {
    namedSchools,
    placements,
    schools: diffRows(storedSchools, namedSchools),
    groups: diffRows(storedGroups, groups),
  };
}
