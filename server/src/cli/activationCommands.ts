import { usernameSchema } from '@kvist/contract/auth';
import type { Command } from 'commander';
import { uniq } from 'es-toolkit';

import type { CliContext } from '../context';
import { runCommand } from './runCommand';
import { runInTransaction } from '../db/query';
import { createActivationCode } from '../modules/auth/activationCodes';
import { formatCsv } from '../modules/spreadsheets/formatCsv';

async function createActivationCodes(
  transaction: CliContext,
  usernames: string[]
): Promise<string> {
  const rows: string[][] = [];
  const unknownUsernames: string[] = [];
  for (const username of uniq(usernames.map(text => usernameSchema.parse(text)))) {
    const user = await transaction.db('users').where({ username }).first('id', 'username');
    if (user) rows.push([username, (await createActivationCode(transaction, user)).code]);
    else unknownUsernames.push(username);
  }
  if (unknownUsernames.length > 0) {
    throw new Error(`No codes were created. Unknown usernames: ${unknownUsernames.join(', ')}`);
  }
  return formatCsv(['username', 'code'], rows);
}

export function registerActivationCommands(program: Command): void {
  program
    .command('create-activation-codes')
    .description('print single-use codes, valid for 14 days, as CSV')
    .argument('<username...>')
    .action((usernames: string[]) =>
      runCommand(context =>
        runInTransaction(context, transaction => createActivationCodes(transaction, usernames))
      )
    );
}
