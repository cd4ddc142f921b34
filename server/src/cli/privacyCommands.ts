import { open, rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { Command } from 'commander';
import { compact, countBy } from 'es-toolkit';

import { runCommand } from './runCommand';
import type { CliContext } from '../context';
import { createMediaStorage } from '../integrations/storage/createMediaStorage';
import { toSafeFileName, writeArchive } from '../modules/privacy/archive/writeArchive';
import { erasePerson } from '../modules/privacy/erasePerson';
import { planErasure, type ErasurePlan } from '../modules/privacy/erasurePlan';
import { loadPersonArchive } from '../modules/privacy/personArchive';

interface ExportOptions {
  output?: string;
  guardian?: string;
}

async function runExport(
  context: CliContext,
  rosterId: string,
  { output = `kvist-export-${toSafeFileName(rosterId)}.zip`, guardian }: ExportOptions
): Promise<string> {
  const mediaStorage = createMediaStorage(context.config);
  const destination = (await open(output, 'wx', 0o600)).createWriteStream();
  try {
    const archive = await loadPersonArchive(context, rosterId, guardian);
    await writeArchive({ ...context, mediaStorage }, archive, destination);
    return `Exported ${archive.title} to ${path.resolve(output)}`;
  } catch (error) {
    destination.destroy();
    await rm(output);
    throw error;
  }
}

function formatErasurePlan(plan: ErasurePlan): string {
  const counts = {
    ...countBy(plan.records, record => record.type),
    developmentTalkAnswer: plan.talkAnswerCount,
    file: plan.mediaIds.length,
  };
  return compact([
    `This permanently removes ${plan.person.displayName}: the account, its memberships, guardian links and settings.`,
    ...Object.entries(counts).map(([type, count]) => count > 0 && `  ${type}: ${count}`),
    plan.hiddenPhotoCount > 0 &&
      `Photos that stay in other records, visible to staff only: ${plan.hiddenPhotoCount}`,
    plan.pendingReviewCount > 0 &&
      `Warning: photos awaiting review (${plan.pendingReviewCount}) stay hidden from every family. Let staff finish the review first.`,
    plan.person.photoPermission === 'group' &&
      'Warning: untagged group photos may show the child and stay visible. To have them reviewed, withdraw the photo permission first.',
    plan.isInRoster &&
      'Warning: the last roster listed the person. An import that lists them creates a new account.',
  ]).join('\n');
}

/** The end of the input counts as no. */
async function readConfirmation(): Promise<boolean> {
  process.stderr.write('Erase? [y/N] ');
  const lines = createInterface({ input: process.stdin });
  const { value: answer = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return /^y(es)?$/i.test(answer.trim());
}

async function runErasure(
  context: CliContext,
  rosterId: string,
  isConfirmed: boolean
): Promise<string> {
  const mediaStorage = createMediaStorage(context.config);
  const plan = await planErasure(context, rosterId);
  console.log(formatErasurePlan(plan));
  if (!isConfirmed && !(await readConfirmation())) throw new Error('Cancelled. Nothing changed.');
  await erasePerson({ ...context, mediaStorage }, rosterId);
  return `${plan.person.displayName} is erased.`;
}

export function registerPrivacyCommands(program: Command): void {
  program
    .command('export-person')
    .description("write a person's records and files to a ZIP file")
    .argument('<id>', "the person's roster id")
    .option('--output <file>', 'the file to create (default: kvist-export-<id>.zip)')
    .option('--guardian <guardianId>', "filter a child's export for the guardian who receives it")
    .action((rosterId: string, options: ExportOptions) =>
      runCommand(context => runExport(context, rosterId, options))
    );

  program
    .command('erase-person')
    .description("permanently remove a person's rows and files")
    .argument('<id>', "the person's roster id")
    .option('--yes', 'do not ask for confirmation', false)
    .action((rosterId: string, options: { yes: boolean }) =>
      runCommand(context => runErasure(context, rosterId, options.yes))
    );
}
