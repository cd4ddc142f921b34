import type { Command } from 'commander';
import { compact, countBy } from 'es-toolkit';

import { runCommand } from './runCommand';
import { readGoalFile } from '../modules/goals/goalFile';
import { importGoals, type GoalChange } from '../modules/goals/importGoals';

function formatChange({
  action,
  goal: { code, schoolKind, area, section, label },
}: GoalChange): string {
  return `${action} ${code} (${compact([schoolKind, area, section]).join(', ')}): ${label}`;
}

export function registerGoalCommands(program: Command): void {
  program
    .command('import-goals')
    .description('add or update curriculum goals from CSV or xlsx in one transaction')
    .argument(
      '<file>',
      'columns: code, label, area, school_kind, school, section, label_en, area_en'
    )
    .option('--dry-run', 'print the changes without writing them')
    .action((filePath: string, options: { dryRun?: boolean }) =>
      runCommand(async context => {
        const file = await readGoalFile(filePath);
        const changes = await importGoals(context, file, options);
        const { added = 0, changed = 0, unchanged = 0 } = countBy(changes, ({ action }) => action);
        return compact([
          ...changes.filter(({ action }) => action !== 'unchanged').map(formatChange),
          `Goals: ${added} added, ${changed} changed, ${unchanged} unchanged`,
          file.ignoredColumns.length > 0 && `Ignored columns: ${file.ignoredColumns.join(', ')}`,
          options.dryRun && 'Dry run: nothing was written.',
        ]).join('\n');
      })
    );
}
