import { randomBytes, randomUUID } from 'node:crypto';

import type { Session } from '@kvist/contract/auth';

import { getProfile } from './queries';
import type { DatabaseContext, SessionContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { hashSha256 } from '../../hashing';
import { recordAuditEvent } from '../audit/events';

export async function createSession(
  context: DatabaseContext,
  userId: string,
  { isEidVerified = false }: { isEidVerified?: boolean } = {}
): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const now = context.clock.getCurrentTime();
  const session = { id: randomUUID(), userId };
  await context.db('sessions').insert({
    ...session,
    isEidVerified,
    tokenHash: hashSha256(token),
    createdAt: now,
    lastUsedAt: now,
  });
  await recordAuditEvent({ ...context, session }, 'session.create', userId);
  return { token, ...(await getProfile(context, userId)) };
}

export function deleteSession(context: SessionContext): Promise<void> {
  return runInTransaction(context, async transaction => {
    await transaction.db('sessions').where({ id: context.session.id }).delete();
    await recordAuditEvent(transaction, 'session.delete', context.session.userId);
  });
}
