import {
  sessionSchema,
  type Activation,
  type PasswordSignIn,
  type Session,
} from '@kvist/contract/auth';
import { isSubset } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { isTransientError } from '../../utils/errors';
import { createApiClient } from '../api/client';
import type { AppRuntime } from '../appRuntime';
import { authorizeInBrowser } from './authorizeInBrowser';
import { findSavedSession, setSavedSignIn } from './savedSignIn';
import { endToken } from './tokenRevocation';
import {
  clearUserCache,
  findCachedProfile,
  listRoleKeys,
  saveCachedProfile,
} from '../cache/userCache';

interface SignInOptions {
  rememberMe: boolean;
  credentials?: PasswordSignIn;
}

async function startSession(
  runtime: AppRuntime,
  session: Session,
  { rememberMe, credentials }: SignInOptions
): Promise<void> {
  const { services, settingsStore, authStore } = runtime;
  const { isSharedTablet, lastUserId } = settingsStore.getState();
  const { token, user } = session;

  const previousToken = authStore.getState().savedSignIn?.token;
  if (previousToken && previousToken !== token) await endToken(runtime, previousToken);
  if (lastUserId && lastUserId !== user.id && !isSharedTablet) {
    await clearUserCache(services, lastUserId);
  }
  const cachedSchools = (await findCachedProfile(services, user.id))?.schools ?? [];
  if (!isSubset(listRoleKeys(session.schools), listRoleKeys(cachedSchools))) {
    await clearUserCache(services, user.id);
  }
  settingsStore.setState({ lastUserId: user.id });
  await saveCachedProfile(services, session);
  const shouldSave = rememberMe && !isSharedTablet;
  await setSavedSignIn(runtime, shouldSave ? { userId: user.id, token, credentials } : null);
  authStore.setState({ session, credentials, signOutReason: null });
}

async function findOfflineSession(
  { authStore, services }: AppRuntime,
  credentials: PasswordSignIn
): Promise<Session | undefined> {
  const { savedSignIn } = authStore.getState();
  if (!savedSignIn || !isEqual(savedSignIn.credentials, credentials)) return undefined;
  return findSavedSession(services, savedSignIn);
}

function requestSession({ apiUrl }: AppRuntime, path: string, body: object): Promise<Session> {
  return createApiClient({ apiUrl }).sendRequest({
    method: 'post',
    path,
    body,
    schema: sessionSchema,
  });
}

/** When the server is unreachable, remembered credentials open that user's cache. */
export async function signInWithPassword(
  runtime: AppRuntime,
  credentials: PasswordSignIn,
  rememberMe: boolean
): Promise<void> {
  const session = await requestSession(runtime, '/auth/password', credentials).catch(
    async error => {
      const offlineSession =
        isTransientError(error) && (await findOfflineSession(runtime, credentials));
      if (!offlineSession) throw error;
      return offlineSession;
    }
  );
  await startSession(runtime, session, { rememberMe, credentials });
}

/** Without `rememberMe`, only the person who is already remembered stays so. */
export async function signInWithEid(runtime: AppRuntime, rememberMe?: boolean): Promise<void> {
  const { apiUrl, services } = runtime;
  const { sendRequest } = createApiClient({ apiUrl });
  const completion = await authorizeInBrowser(services.authSession, sendRequest, '/auth/eid/start');
  const session = await requestSession(runtime, '/auth/eid/complete', completion);
  const isSavedUser = session.user.id === runtime.authStore.getState().savedSignIn?.userId;
  await startSession(runtime, session, { rememberMe: rememberMe ?? isSavedUser });
}

export async function activateAccount(runtime: AppRuntime, activation: Activation): Promise<void> {
  const { username, password } = activation;
  const session = await requestSession(runtime, '/auth/activate', activation);
  await startSession(runtime, session, { rememberMe: false, credentials: { username, password } });
}
