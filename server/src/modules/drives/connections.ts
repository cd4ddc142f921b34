import type {
  AuthorizationCompletion,
  AuthorizationStart,
  AuthorizationUrl,
} from '@kvist/contract/authorization';
import type { Page } from '@kvist/contract/common';
import type { Drive, DriveProviderName } from '@kvist/contract/drives';

import { decryptTokens, encryptTokens, requireDrive } from './tokens';
import type { SessionContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { ForbiddenError } from '../../http/errors';
import { recordAuditEvent } from '../audit/events';
import { consumeAuthorization, createAuthorization } from '../auth/authorizations';
import { getIntegrationStatus } from '../system/integrations';

export async function listDrives(context: SessionContext): Promise<Page<Drive>> {
  const connections = await context
    .db('driveConnections')
    .where({ userId: context.session.userId });

  function getStatus(provider: DriveProviderName): Drive['status'] {
    const connection = connections.find(row => row.provider === provider);
    if (!connection) return 'disconnected';
    return connection.encryptedTokens ? 'connected' : 'reconnectRequired';
  }

  const { drives: providers } = getIntegrationStatus(context);
  return {
    items: providers.map(provider => ({ provider, status: getStatus(provider) })),
    nextCursor: null,
  };
}

export async function startConnection(
  context: SessionContext,
  provider: DriveProviderName,
  start: AuthorizationStart
): Promise<AuthorizationUrl> {
  const drive = requireDrive(context, provider);
  const request = await createAuthorization(context, provider, start);
  return { authorizationUrl: await drive.buildAuthorizationUrl(request) };
}

export async function completeConnection(
  context: SessionContext,
  provider: DriveProviderName,
  completion: AuthorizationCompletion
): Promise<void> {
  const { userId } = context.session;
  const drive = requireDrive(context, provider);
  const callback = await consumeAuthorization(context, provider, completion);
  if (!callback) {
    throw new ForbiddenError(
      'authorization_expired',
      'code is unknown, used or expired, or does not match codeVerifier or the session'
    );
  }
  const encryptedTokens = encryptTokens(context, provider, await drive.exchangeCode(callback));
  await runInTransaction(context, async transaction => {
    await transaction
      .db('driveConnections')
      .insert({ userId, provider, encryptedTokens, connectedAt: context.clock.getCurrentTime() })
      .onConflict(['userId', 'provider'])
      .merge();
    await recordAuditEvent(transaction, 'drive.connect', userId);
  });
}

/** Deletes the tokens even if the provider cannot be reached to revoke them. */
export async function deleteConnection(
  context: SessionContext,
  provider: DriveProviderName
): Promise<void> {
  const { userId } = context.session;
  const drive = requireDrive(context, provider);
  const connection = await runInTransaction(context, async transaction => {
    const [deletedRow] = await transaction
      .db('driveConnections')
      .where({ userId, provider })
      .delete(['encryptedTokens']);
    if (deletedRow) await recordAuditEvent(transaction, 'drive.disconnect', userId);
    return deletedRow;
  });
  const tokens = decryptTokens(context, provider, connection?.encryptedTokens);
  if (!tokens) return;
  await drive
    .revokeGrant(tokens.refreshToken)
    .catch(error => context.logger.warn({ error, provider }, 'Drive grant revocation failed'));
}
