import { randomInt } from 'node:crypto';

import type { Activation, ActivationCode, Session } from '@kvist/contract/auth';
import { addDays } from 'date-fns/addDays';

import { hashPassword } from './passwords';
import { createSession } from './sessions';
import { requireActivationCodeAccess } from '../../access/people';
import type { CliContext, RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { hashWithSecret } from '../../hashing';
import { ConflictError, UnauthorizedError } from '../../http/errors';
import { recordAuditEvent } from '../audit/events';

const VALIDITY_DAYS = 14;
// Omits 0, O, 1, I and L, which are confused when a code is copied from paper.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

function generateCodeSegment(): string {
  return Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

function hashCode({ config }: CliContext, code: string): string {
  const normalizedCode = code.toUpperCase().replace(/[^A-Z0-9]/g, '');
  return hashWithSecret(config.APP_SECRET, 'activationCode', normalizedCode);
}

/** Replaces the user's previous code. */
export async function createActivationCode(
  transaction: CliContext,
  user: { id: string; username: string }
): Promise<ActivationCode> {
  const code = Array.from({ length: 3 }, generateCodeSegment).join('-');
  const expiresAt = addDays(transaction.clock.getCurrentTime(), VALIDITY_DAYS);
  await transaction
    .db('activationCodes')
    .insert({ userId: user.id, codeHash: hashCode(transaction, code), expiresAt })
    .onConflict('userId')
    .merge();
  await recordAuditEvent(transaction, 'activationCode.create', user.id);
  return { username: user.username, code, expiresAt: expiresAt.toISOString() };
}

export function issueActivationCode(
  context: RequestContext,
  userId: string
): Promise<ActivationCode> {
  return runInTransaction(context, async transaction => {
    await requireActivationCodeAccess(transaction, userId);
    const user = await transaction.db('users').where({ id: userId }).first('id', 'username');
    if (!user.username)
      throw new ConflictError('no_username', `userId (${userId}) has no username`);
    return createActivationCode(transaction, user);
  });
}

export async function activateAccount(
  context: CliContext,
  { username, code, password }: Activation
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(context, async transaction => {
    const { db, clock } = transaction;
    const [usedCode] = await db('activationCodes')
      .whereIn('userId', db('users').select('id').where({ username }))
      .where({ codeHash: hashCode(context, code) })
      .where('expiresAt', '>', clock.getCurrentTime())
      .delete(['userId']);
    if (!usedCode) {
      throw new UnauthorizedError('invalid_code', 'code is incorrect, used or expired');
    }
    const { userId } = usedCode;
    await db('users').where({ id: userId }).update({ passwordHash });
    await db('sessions').where({ userId }).delete();
    await recordAuditEvent(transaction, 'activationCode.use', userId);
    return createSession(transaction, userId);
  });
}
