import { goalAreaNameSchema, goalLabelSchema } from '@kvist/contract/goals';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';

import type { ImportIssue } from '../spreadsheets/importErrors';
import { readTable } from '../spreadsheets/readTable';

const COLUMN_ALIASES = {
  code: ['kod', 'id'],
  label: ['mål', 'text'],
  area: ['område', 'ämne', 'subject'],
  school_kind: ['skolform'],
  school: ['skola'],
  section: ['avsnitt'],
  label_en: ['mål på engelska'],
  area_en: ['område på engelska'],
};

const SCHOOL_KINDS = {
  preschool: 'preschool',
  förskola: 'preschool',
  school: 'school',
  skola: 'school',
} as const;

const cellsSchema = z.object({
  // A spreadsheet turns a code such as 1.10 into a number or a date, and with it another goal.
  code: z
    .string('Required')
    .toLowerCase()
    .max(100)
    .regex(/^\p{L}/u, 'Expected a letter first'),
  label: z.string('Required').pipe(goalLabelSchema),
  area: goalAreaNameSchema.optional(),
  school_kind: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['preschool', 'förskola', 'school', 'skola']))
    .transform(keyword => SCHOOL_KINDS[keyword])
    .optional(),
  school: z.string().optional(),
  // A Swedish spreadsheet saves the section 2.1 as 2,1.
  section: z
    .string()
    .max(40)
    .transform(text => text.replace(/^(\d+),(\d+)$/, '$1.$2'))
    .optional(),
  label_en: goalLabelSchema.optional(),
  area_en: goalAreaNameSchema.optional(),
});

export type GoalFileRow = z.infer<typeof cellsSchema> & { location: string };

export interface GoalFile {
  rows: GoalFileRow[];
  ignoredColumns: string[];
  issues: ImportIssue[];
}

export async function readGoalFile(filePath: string): Promise<GoalFile> {
  const table = await readTable(filePath, {
    aliases: COLUMN_ALIASES,
    requiredColumns: ['code', 'label'],
  });
  if (table.rows.length === 0) throw new Error('The file has a header but no goals');

  const rows: GoalFileRow[] = [];
  const issues = [...table.issues];
  for (const { location, cells } of table.rows) {
    const result = cellsSchema.safeParse(pickBy(cells, Boolean));
    if (result.success) rows.push({ ...result.data, location });
    for (const { path, message } of result.error?.issues ?? []) {
      issues.push({ location, column: String(path[0]), message });
    }
  }
  return { rows, issues, ignoredColumns: table.ignoredColumns };
}
