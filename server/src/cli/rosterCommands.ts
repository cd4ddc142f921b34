import type { Command } from 'commander';
import { z } from 'zod';

import { runCommand } from './runCommand';
import { readEnvironment } from '../config';
import { exportRoster } from '../modules/roster/exportRoster';
import {
  importRoster,
  type ImportOptions,
  type ImportSummary,
} from '../modules/roster/importRoster';
import { readRosterFile } from '../modules/roster/rosterFile';
import type { Provider } from '../modules/roster/ss12000/client';
import { readProviderRoster } from '../modules/roster/ss12000/readProviderRoster';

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

function addImportCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .option('--dry-run', 'print the changes without writing them')
    .option('--allow-removals', "allow ending more than 20% of a school's memberships or links");
}

/** The token is not an argument, because arguments are visible in the process list. */
function readProviderSettings(baseUrl: string): Provider {
  if (!z.url({ protocol: /^https?$/ }).safeParse(baseUrl).success) {
    throw new Error(`url (${baseUrl}) is not an http or https URL`);
  }
  const token = readEnvironment().SS12000_TOKEN;
  if (!token) throw new Error("Set SS12000_TOKEN to the provider's bearer token");
  return { baseUrl, token };
}

export function registerRosterCommands(program: Command): void {
  addImportCommand(program, 'import-roster')
    .description('import a CSV or xlsx roster in one transaction')
    .argument('<file>')
    .action((filePath: string, options: ImportOptions) =>
      runCommand(async context => {
        const roster = await readRosterFile(filePath);
        const report = formatImportSummary(await importRoster(context, roster, options), options);
        if (roster.ignoredColumns.length === 0) return report;
        return `${report}\nIgnored columns: ${roster.ignoredColumns.join(', ')}`;
      })
    );

  addImportCommand(program, 'import-ss12000')
    .description('import the roster from an SS 12000 provider, with the token in SS12000_TOKEN')
    .argument('<url>', 'the base URL, under which /persons and /groups are')
    .action((baseUrl: string, options: ImportOptions) =>
      runCommand(async context => {
        const roster = await readProviderRoster(readProviderSettings(baseUrl), context.clock);
        const report = formatImportSummary(await importRoster(context, roster, options), options);
        return [report, ...roster.warnings.map(warning => `Warning: ${warning}`)].join('\n');
      })
    );

  program
    .command('export-roster')
    .description('print the roster as CSV, without personal numbers')
    .action(() => runCommand(({ db }) => exportRoster(db)));
}
