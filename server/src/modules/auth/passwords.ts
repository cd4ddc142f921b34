import type { PasswordChange, PasswordSignIn, Session } from '@kvist/contract/auth';
import { hash, verify } from '@node-rs/argon2';

import { createSession } from './sessions';
import type { DatabaseContext, SessionContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { UnauthorizedError, ValidationError } from '../../http/errors';
import { recordAuditEvent } from '../audit/events';

// Keyboards differ in whether they send å as one code point or two, hence normalize().
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

async function isPasswordCorrect(password: string, passwordHash?: string | null): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize());
  // Spend the same time as a verification, so that timing does not reveal which usernames exist.
  await hashPassword(password);
  return false;
}

export async function signInWithPassword(
  context: DatabaseContext,
  { username, password }: PasswordSignIn
): Promise<Session> {
  const user = await context.db('users').where({ username }).first('id', 'passwordHash');
  if (!(await isPasswordCorrect(password, user?.passwordHash))) {
    await recordAuditEvent(context, 'session.refuse', user?.id ?? null);
    throw new UnauthorizedError('invalid_credentials', 'username or password is incorrect');
  }
  return createSession(context, user.id);
}

export async function changePassword(
  context: SessionContext,
  { currentPassword, newPassword }: PasswordChange
): Promise<void> {
  const { id: sessionId, userId } = context.session;
  const user = await context.db('users').where({ id: userId }).first('passwordHash');
  if (!(await isPasswordCorrect(currentPassword, user.passwordHash))) {
    throw new ValidationError({ currentPassword: 'Incorrect password' }, 'incorrect_password');
  }
  const passwordHash = await hashPassword(newPassword);
  await runInTransaction(context, async transaction => {
    await transaction.db('users').where({ id: userId }).update({ passwordHash });
    await transaction.db('sessions').where({ userId }).whereNot({ id: sessionId }).delete();
    await transaction.db('activationCodes').where({ userId }).delete();
    await recordAuditEvent(transaction, 'password.change', userId);
  });
}
