import type { Session } from '@kvist/contract/auth';

import type { SavedSignIn } from '../../store/authStore';
import type { AppRuntime } from '../appRuntime';
import { writeSavedSignIn } from './keystoreEntries';
import { findCachedProfile } from '../cache/userCache';
import type { DeviceServices } from '../device/deviceServices';

/** Rebuilds the session from the saved token and the cached profile, without a request. */
export async function findSavedSession(
  services: DeviceServices,
  { userId, token }: SavedSignIn
): Promise<Session | undefined> {
  if (!token) return undefined;
  const profile = await findCachedProfile(services, userId);
  return profile && { ...profile, token };
}

export async function setSavedSignIn(
  runtime: AppRuntime,
  savedSignIn: SavedSignIn | null
): Promise<void> {
  await writeSavedSignIn(runtime.services.keystore, savedSignIn);
  runtime.authStore.setState({ savedSignIn });
}

export function setRememberMe(runtime: AppRuntime, isEnabled: boolean): Promise<void> {
  const { session, credentials } = runtime.authStore.getState();
  if (!isEnabled || !session) return setSavedSignIn(runtime, null);
  return setSavedSignIn(runtime, { userId: session.user.id, token: session.token, credentials });
}

export async function updateSavedPassword(runtime: AppRuntime, password: string): Promise<void> {
  const { credentials, savedSignIn } = runtime.authStore.getState();
  if (!credentials) return;
  runtime.authStore.setState({ credentials: { ...credentials, password } });
  if (savedSignIn) await setRememberMe(runtime, true);
}
