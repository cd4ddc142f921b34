import { randomUUID } from 'node:crypto';

import type { SchoolKind } from '@kvist/contract/roles';
import { compact, isEqual, keyBy } from 'es-toolkit';

import type { GoalFile, GoalFileRow } from './goalFile';
import type { DatabaseContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { recordAuditEvent } from '../audit/events';
import { throwIfIssues, type ImportIssue } from '../spreadsheets/importErrors';

interface SchoolRow {
  id: string;
  rosterId: string | null;
  name: string;
  kind: SchoolKind;
}

interface GoalRow {
  id: string;
  code: string;
  schoolId: string | null;
  schoolKind?: SchoolKind;
  section: string;
  area?: string;
  areaEn: string | null;
  label: string;
  labelEn: string | null;
  isSummary: boolean;
}

export interface GoalChange {
  action: 'added' | 'changed' | 'unchanged';
  goal: GoalRow;
}

function getGoalKey({ schoolId, code }: Pick<GoalRow, 'schoolId' | 'code'>): string {
  return `${schoolId} ${code}`;
}

function listMatchingSchools(schools: SchoolRow[], { school }: GoalFileRow): SchoolRow[] {
  return schools.filter(
    ({ rosterId, name }) => rosterId === school || name.toLowerCase() === school?.toLowerCase()
  );
}

/** An empty cell keeps the stored value. */
function mergeGoal(row: GoalFileRow, school?: SchoolRow, stored?: GoalRow): GoalRow {
  const area = row.area ?? stored?.area;
  return {
    ...stored,
    id: stored?.id ?? randomUUID(),
    code: row.code,
    schoolId: school?.id ?? null,
    schoolKind: stored?.schoolKind ?? school?.kind ?? row.school_kind,
    section: row.section ?? stored?.section ?? '',
    area,
    areaEn: row.area_en ?? (stored && stored.area === area ? stored.areaEn : null),
    label: row.label,
    labelEn: row.label_en ?? stored?.labelEn ?? null,
    isSummary: stored?.label === row.label && stored.isSummary,
  };
}

function findRowIssues(row: GoalFileRow, goal: GoalRow, schoolCount: number): ImportIssue[] {
  const { location, school, school_kind: schoolKind } = row;
  return compact([
    school &&
      schoolCount !== 1 && {
        column: 'school',
        message: `"${school}" matches ${schoolCount} schools`,
      },
    !goal.area && { column: 'area', message: 'Required for a new code' },
    !goal.schoolKind && !school && { column: 'school_kind', message: 'Required for a new code' },
    schoolKind &&
      schoolKind !== goal.schoolKind && {
        column: 'school_kind',
        message: `The code or school belongs to ${goal.schoolKind}`,
      },
  ]).map(issue => ({ ...issue, location }));
}

function planChanges(file: GoalFile, schools: SchoolRow[], storedGoals: GoalRow[]): GoalChange[] {
  const storedByKey = keyBy(storedGoals, getGoalKey);
  const locationByKey = new Map<string, string>();
  const issues = [...file.issues];
  const changes: GoalChange[] = [];

  for (const row of file.rows) {
    const matchingSchools = listMatchingSchools(schools, row);
    const [school] = matchingSchools;
    const key = getGoalKey({ schoolId: school?.id ?? null, code: row.code });
    const stored = storedByKey[key];
    const goal = mergeGoal(row, school, stored);
    issues.push(...findRowIssues(row, goal, matchingSchools.length));
    if (locationByKey.has(key)) {
      const message = `"${row.code}" is also on ${locationByKey.get(key)}`;
      issues.push({ location: row.location, column: 'code', message });
    }
    locationByKey.set(key, row.location);
    if (stored) changes.push({ goal, action: isEqual(goal, stored) ? 'unchanged' : 'changed' });
    else changes.push({ goal, action: 'added' });
  }
  throwIfIssues(issues);
  return changes;
}

/** Matches goals by code and never deletes one, so records keep their links. */
export function importGoals(
  context: DatabaseContext,
  file: GoalFile,
  { dryRun }: { dryRun?: boolean } = {}
): Promise<GoalChange[]> {
  return runInTransaction(context, async transaction => {
    const { db } = transaction;
    const changes = planChanges(file, await db('schools'), await db('goals').whereNotNull('code'));
    if (dryRun) return changes;

    for (const { action, goal } of changes) {
      const { id, section, area, areaEn, label, labelEn, isSummary } = goal;
      if (action === 'added') await db('goals').insert(goal);
      if (action === 'changed') {
        await db('goals')
          .where({ id })
          .update({ section, area, areaEn, label, labelEn, isSummary });
      }
    }
    await recordAuditEvent(transaction, 'goal.import', null);
    return changes;
  });
}
