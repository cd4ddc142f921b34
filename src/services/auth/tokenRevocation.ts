import { isTransientError } from '../../utils/errors';
import { createApiClient } from '../api/client';
import type { AppRuntime } from '../appRuntime';
import { readEndedTokens, writeEndedTokens } from './keystoreEntries';

/** Revokes the ended tokens on the server. Those that it cannot reach wait for the next call. */
export async function revokeEndedTokens({ apiUrl, services }: AppRuntime): Promise<void> {
  const { keystore } = services;
  for (const token of await readEndedTokens(keystore)) {
    try {
      await createApiClient({ apiUrl, token }).sendRequest({
        method: 'delete',
        path: '/auth/session',
      });
    } catch (error) {
      if (isTransientError(error)) return;
    }
    const endedTokens = await readEndedTokens(keystore);
    await writeEndedTokens(
      keystore,
      endedTokens.filter(other => other !== token)
    );
  }
}

/** Resolves without waiting for the server, so that signing out works offline. */
export async function endToken(runtime: AppRuntime, token: string): Promise<void> {
  const { keystore } = runtime.services;
  await writeEndedTokens(keystore, [...(await readEndedTokens(keystore)), token]);
  void revokeEndedTokens(runtime);
}
