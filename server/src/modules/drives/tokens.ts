import type { DriveProviderName } from '@kvist/contract/drives';

import type { Dependencies, SessionContext } from '../../context';
import { decryptText, encryptText } from '../../encryption';
import { NotFoundError } from '../../http/errors';
import { ReconnectRequiredError } from '../../integrations/drives/driveErrors';
import type { DriveProvider, DriveTokens } from '../../integrations/drives/driveProvider';

export function requireDrive(
  { driveProviders }: Dependencies,
  provider: DriveProviderName
): DriveProvider {
  const drive = driveProviders[provider];
  if (!drive) throw new NotFoundError('provider', provider);
  return drive;
}

function getKeyId({ session }: SessionContext, provider: DriveProviderName): string {
  return `driveTokens:${session.userId}:${provider}`;
}

export function encryptTokens(
  context: SessionContext,
  provider: DriveProviderName,
  tokens: DriveTokens
): string {
  return encryptText(
    context.config.APP_SECRET,
    getKeyId(context, provider),
    JSON.stringify(tokens)
  );
}

export function decryptTokens(
  context: SessionContext,
  provider: DriveProviderName,
  encryptedTokens: string | null | undefined
): DriveTokens | undefined {
  if (!encryptedTokens) return undefined;
  const json = decryptText(context.config.APP_SECRET, getKeyId(context, provider), encryptedTokens);
  return json ? JSON.parse(json) : undefined;
}

/**
 * Runs `operation` with the caller's access token, and once more with a refreshed one if that is
 * refused. A second refusal marks the connection as in need of a reconnect.
 */
export async function runWithAccessToken<Result>(
  context: SessionContext,
  provider: DriveProviderName,
  operation: (drive: DriveProvider, accessToken: string) => Promise<Result>
): Promise<Result> {
  const { db, session } = context;
  const drive = requireDrive(context, provider);
  const key = { userId: session.userId, provider };
  const connection = await db('driveConnections').where(key).first();
  if (!connection) throw new ReconnectRequiredError();

  async function storeTokens(encryptedTokens: string | null): Promise<void> {
    // Matching connectedAt leaves a connection that was replaced meanwhile unchanged.
    await db('driveConnections')
      .where({ ...key, connectedAt: connection.connectedAt })
      .update({ encryptedTokens });
  }

  try {
    const tokens = decryptTokens(context, provider, connection.encryptedTokens);
    if (!tokens) throw new ReconnectRequiredError();
    return await operation(drive, tokens.accessToken).catch(async error => {
      if (!(error instanceof ReconnectRequiredError)) throw error;
      const refreshedTokens = await drive.refreshTokens(tokens.refreshToken);
      await storeTokens(encryptTokens(context, provider, refreshedTokens));
      return operation(drive, refreshedTokens.accessToken);
    });
  } catch (error) {
    if (error instanceof ReconnectRequiredError) await storeTokens(null);
    throw error;
  }
}
