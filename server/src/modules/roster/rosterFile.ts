import { usernameSchema } from '@kvist/contract/auth';
import type { Role, SchoolKind } from '@kvist/contract/roles';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';

import { parsePersonalNumber } from './personalNumber';
import type { RosterEntry } from './types';
import type { ImportIssue } from '../spreadsheets/importErrors';
import { readTable, type TableRow } from '../spreadsheets/readTable';

const COLUMN_ALIASES = {
  id: [],
  name: ['namn'],
  username: ['användarnamn'],
  personal_number: ['personnummer'],
  birth_date: ['födelsedatum'],
  role: ['roll'],
  school: ['skola'],
  school_kind: ['skolform'],
  department: ['avdelning'],
  group: ['grupp'],
  guardian_of: ['vårdnadshavare för'],
  protected: ['skyddad'],
  school_id: ['skol-id'],
  group_id: ['grupp-id'],
  start_date: ['startdatum'],
  end_date: ['slutdatum'],
};

type RosterColumn = keyof typeof COLUMN_ALIASES;

const REQUIRED_COLUMNS: RosterColumn[] = [
  'id',
  'name',
  'role',
  'school',
  'school_kind',
  'group',
  'protected',
];

function createKeywordSchema<Value>(keywords: Record<string, Value>): z.ZodType<Value, string> {
  const values = new Map(
    Object.entries(keywords).map(([key, value]) => [key.toLowerCase(), value])
  );
  return z.string('Required').transform((text, context) => {
    const value = values.get(text.toLowerCase());
    if (value !== undefined) return value;
    context.addIssue(`"${text}" is not one of ${Object.keys(keywords).join(', ')}`);
    return z.NEVER;
  });
}

const textSchema = z.string('Required').max(200);

// A spreadsheet can append midnight to a date. Other date formats are ambiguous and are refused.
const dateCellSchema = z
  .string()
  .transform(text => text.replace(/[ T]00:00(:00)?$/, ''))
  .pipe(z.iso.date({ error: issue => `"${issue.input}" is not a date in the form YYYY-MM-DD` }));

/** Undoes the number formats that keep every digit: 198001139297.0 and 1.98001139297E+11. */
function removeNumberFormat(text: string): string {
  return text.replace(/[.,]0+$/, '').replace(/^(\d)[.,](\d{11})e\+11$/i, '$1$2');
}

const personalNumberSchema = z.string().transform((text, context) => {
  const personalNumber = parsePersonalNumber(removeNumberFormat(text));
  if (personalNumber) return personalNumber;
  context.addIssue(
    /e\+/i.test(text)
      ? 'The spreadsheet has rounded the number; format the column as text'
      : 'Expected 10 or 12 digits with a valid date and check digit'
  );
  return z.NEVER;
});

const cellsSchema = z.object({
  id: textSchema,
  name: textSchema.optional(),
  username: usernameSchema.optional(),
  personal_number: personalNumberSchema.optional(),
  birth_date: dateCellSchema.optional(),
  role: createKeywordSchema<Role>({
    parent: 'parent',
    preschoolTeacher: 'preschoolTeacher',
    child: 'child',
    student: 'student',
    teacher: 'teacher',
    admin: 'admin',
    vårdnadshavare: 'parent',
    förskollärare: 'preschoolTeacher',
    barnskötare: 'preschoolTeacher',
    barn: 'child',
    elev: 'student',
    lärare: 'teacher',
    administratör: 'admin',
  }),
  school: textSchema.optional(),
  school_kind: createKeywordSchema<SchoolKind>({
    preschool: 'preschool',
    school: 'school',
    förskola: 'preschool',
    skola: 'school',
  }).optional(),
  department: textSchema.optional(),
  group: textSchema.optional(),
  guardian_of: textSchema.optional(),
  protected: createKeywordSchema({ yes: true, no: false, ja: true, nej: false }).optional(),
  school_id: textSchema.optional(),
  group_id: textSchema.optional(),
  start_date: dateCellSchema.optional(),
  end_date: dateCellSchema.optional(),
});

function parseRow(
  { location, cells }: TableRow<RosterColumn>,
  issues: ImportIssue[]
): RosterEntry[] {
  const result = cellsSchema.safeParse(pickBy(cells, text => text !== ''));
  if (!result.success) {
    for (const { path, message } of result.error.issues) {
      issues.push({ location, column: String(path[0]), message });
    }
    return [];
  }
  const row = result.data;
  const { role } = row;
  const entry = {
    location,
    personId: row.id,
    startDate: row.start_date,
    endDate: row.end_date,
    person: {
      name: row.name,
      username: row.username,
      personalNumber: row.personal_number?.digits,
      birthDate: row.birth_date ?? row.personal_number?.birthDate,
      isProtected: row.protected,
    },
  };

  if (role === 'parent' && row.guardian_of) return [{ ...entry, role, childId: row.guardian_of }];
  if (role !== 'parent' && row.school && row.school_kind) {
    const school = { rosterId: row.school_id, name: row.school, kind: row.school_kind };
    const department = cells.department === '' ? null : row.department;
    const group = row.group ? { rosterId: row.group_id, name: row.group, department } : undefined;
    return [{ ...entry, role, school, group }];
  }
  const requiredColumns: RosterColumn[] =
    role === 'parent' ? ['guardian_of'] : ['school', 'school_kind'];
  for (const column of requiredColumns) {
    if (!row[column]) issues.push({ location, column, message: `Required for role ${role}` });
  }
  return [];
}

export interface RosterFile {
  entries: RosterEntry[];
  /** The errors of the rows that could not become entries. */
  issues: ImportIssue[];
  ignoredColumns: string[];
}

export async function readRosterFile(filePath: string): Promise<RosterFile> {
  const { rows, issues, ignoredColumns } = await readTable(filePath, {
    aliases: COLUMN_ALIASES,
    requiredColumns: REQUIRED_COLUMNS,
  });
  if (rows.length === 0) throw new Error('The roster has a header but no rows');
  return { entries: rows.flatMap(row => parseRow(row, issues)), issues, ignoredColumns };
}
