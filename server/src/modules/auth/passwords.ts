import type { PasswordChange, PasswordSignIn, PasswordStatus, Session } from '@kvist/contract/auth';
import { hash, verify } from '@node-rs/argon2';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { createSession } from './sessions';
import type { DatabaseContext, SessionContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { ConflictError, UnauthorizedError, ValidationError } from '../../http/errors';
import { recordAuditEvent } from '../audit/events';

// A remembered e-ID session lasts for months, and whoever holds the device must not take it over.
const EID_PASSWORD_RESET_MINUTES = 15;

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

export async function getPasswordStatus({
  db,
  clock,
  session,
}: SessionContext): Promise<PasswordStatus> {
  const { username, isEidVerified, createdAt } = await db('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .where('sessions.id', session.id)
    .first('username', 'isEidVerified', 'sessions.createdAt');
  const sessionAgeMinutes = differenceInMinutes(clock.getCurrentTime(), createdAt);
  return {
    username,
    requiresCurrentPassword: !isEidVerified || sessionAgeMinutes >= EID_PASSWORD_RESET_MINUTES,
  };
}

export async function changePassword(
  context: SessionContext,
  { currentPassword = '', newPassword }: PasswordChange
): Promise<void> {
  const { id: sessionId, userId } = context.session;
  const { username, requiresCurrentPassword } = await getPasswordStatus(context);
  if (!username) throw new ConflictError('no_username', `userId (${userId}) has no username`);
  const user = await context.db('users').where({ id: userId }).first('passwordHash');
  if (requiresCurrentPassword && !(await isPasswordCorrect(currentPassword, user.passwordHash))) {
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
