import type { Session } from '@kvist/contract/auth';

import type { SharedAccount } from '../../store/authStore';
import type { AppRuntime } from '../appRuntime';
import { writeSharedAccount } from './keystoreEntries';
import { hashPin } from './pin';
import { setSavedSignIn } from './savedSignIn';
import { endToken } from './tokenRevocation';
import { clearUserCache, findCachedProfile } from '../cache/userCache';

export const MAX_FAILED_PIN_COUNT = 5;

export async function setSharedAccount(
  { services, authStore }: AppRuntime,
  userId: string,
  account: SharedAccount | null
): Promise<void> {
  await writeSharedAccount(services.keystore, userId, account);
  const otherAccounts = authStore
    .getState()
    .sharedAccounts.filter(other => other.userId !== userId);
  authStore.setState({ sharedAccounts: account ? [...otherAccounts, account] : otherAccounts });
}

export async function signOutSharedAccount(
  runtime: AppRuntime,
  account: SharedAccount
): Promise<void> {
  await setSharedAccount(runtime, account.userId, null);
  await endToken(runtime, account.token);
  await clearUserCache(runtime.services, account.userId);
}

/** Keeps the session on the device behind `pin`, and makes the device a shared tablet. */
export async function addSharedAccount(
  runtime: AppRuntime,
  { user, token }: Session,
  pin: string
): Promise<void> {
  const previous = runtime.authStore
    .getState()
    .sharedAccounts.find(({ userId }) => userId === user.id);
  if (previous && previous.token !== token) await endToken(runtime, previous.token);
  await setSavedSignIn(runtime, null);
  await setSharedAccount(runtime, user.id, {
    userId: user.id,
    displayName: user.displayName,
    token,
    pinHash: await hashPin(user.id, pin),
    failedPinCount: 0,
  });
  runtime.settingsStore.setState({ isSharedTablet: true });
}

/** Opens the account's session when `pin` is right. Too many wrong PINs sign the account out. */
export async function unlockSharedAccount(
  runtime: AppRuntime,
  account: SharedAccount,
  pin: string
): Promise<void> {
  const { userId, token } = account;
  const isCorrect = (await hashPin(userId, pin)) === account.pinHash;
  const failedPinCount = isCorrect ? 0 : account.failedPinCount + 1;
  const profile = await findCachedProfile(runtime.services, userId);

  if (!profile || failedPinCount >= MAX_FAILED_PIN_COUNT) {
    runtime.authStore.setState({ signOutReason: profile ? 'tooManyPins' : 'sessionExpired' });
    return signOutSharedAccount(runtime, account);
  }
  await setSharedAccount(runtime, userId, { ...account, failedPinCount });
  if (isCorrect)
    runtime.authStore.setState({ session: { ...profile, token }, signOutReason: null });
}

/** Signs out every colleague. The current session continues without a PIN. */
export async function disableSharedTablet(runtime: AppRuntime): Promise<void> {
  const { session, sharedAccounts } = runtime.authStore.getState();
  runtime.settingsStore.setState({ isSharedTablet: false, lastUserId: session?.user.id ?? null });
  for (const account of sharedAccounts) {
    if (account.token === session?.token) await setSharedAccount(runtime, account.userId, null);
    else await signOutSharedAccount(runtime, account);
  }
}
