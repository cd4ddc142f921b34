import type { Command } from 'commander';

import { runCommand } from './runCommand';
import { exportRoster } from '../modules/roster/exportRoster';
import {
  importRoster,
  type ImportOptions,
  type ImportSummary,
} from '../modules/roster/importRoster';
import { readRosterFile } from '../modules/roster/rosterFile';

const TABLE_LABELS: Record<keyof ImportSummary, string> = {
  schools: 'Schools',
  groups: 'Groups',
  users: 'People',
  memberships: 'Memberships',
  guardian_links: 'Guardian links',
};

function formatImportSummary(summary: ImportSummary, { dryRun }: ImportOptions): string {
  const lines = Object.entries(summary).map(([table, { added, changed, ended }]) => {
    const label = TABLE_LABELS[table as keyof ImportSummary];
    return `${label}: ${added} added, ${changed} changed, ${ended} ended`;
  });
  if (dryRun) lines.push('Dry run: nothing was written.');
  return lines.join('\n');
}

export function registerRosterCommands(program: Command): void {
  program
    .command('import-roster')
    .description('import a CSV or xlsx roster in one transaction')
    .argument('<file>')
    .option('--dry-run', 'print the changes without writing them')
    .option('--allow-removals', "allow ending more than 20% of a school's memberships or links")
    .action((filePath: string, options: ImportOptions) =>
      runCommand(async context => {
        const roster = await readRosterFile(filePath);
        const report = formatImportSummary(await importRoster(context, roster, options), options);
        if (roster.ignoredColumns.length === 0) return report;
        return `${report}\nIgnored columns: ${roster.ignoredColumns.join(', ')}`;
      })
    );

  program
    .command('export-roster')
    .description('print the roster as CSV, without personal numbers')
    .action(() => runCommand(({ db }) => exportRoster(db)));
}
