import type { AppRuntime } from '../appRuntime';
import { writeChildModePin } from './keystoreEntries';
import { setSavedSignIn } from './savedSignIn';
import { setSharedAccount } from './sharedAccounts';
import { endToken } from './tokenRevocation';
import { clearUserCache } from '../cache/userCache';

interface SignOutOptions {
  forgetCredentials?: boolean;
  reason?: 'sessionExpired';
}

/** Revokes the token and clears the user's cache. Their drafts and queue stay on the device. */
export async function signOut(
  runtime: AppRuntime,
  { forgetCredentials, reason }: SignOutOptions
): Promise<void> {
  const { session, savedSignIn } = runtime.authStore.getState();
  if (!session) return;
  const userId = session.user.id;
  const credentials = forgetCredentials ? undefined : savedSignIn?.credentials;
  const remainingSignIn = credentials ? { userId, credentials } : null;

  runtime.authStore.setState({
    session: null,
    credentials: undefined,
    savedSignIn: remainingSignIn,
    childModePin: null,
    signOutReason: reason ?? null,
  });
  await setSavedSignIn(runtime, remainingSignIn);
  await setSharedAccount(runtime, userId, null);
  await writeChildModePin(runtime.services.keystore, null);
  await endToken(runtime, session.token);
  await clearUserCache(runtime.services, userId);
}

/** Returns a shared tablet to the list of colleagues. A user without a PIN is signed out. */
export async function lockSharedTablet(runtime: AppRuntime): Promise<void> {
  const { session, sharedAccounts } = runtime.authStore.getState();
  if (sharedAccounts.some(account => account.token === session?.token)) {
    runtime.authStore.setState({ session: null, credentials: undefined });
  } else {
    await signOut(runtime, {});
  }
}
