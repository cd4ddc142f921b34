import type { SavedSignIn } from '../../store/authStore';
import type { AppRuntime } from '../appRuntime';
import { writeSavedSignIn } from './keystoreEntries';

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
