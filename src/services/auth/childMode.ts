import type { AuthState, ChildMode } from '../../store/authStore';
import type { AppRuntime } from '../appRuntime';
import { writeChildMode, writeChildModePin } from './keystoreEntries';
import { hashPin } from './pin';
import { setSavedSignIn } from './savedSignIn';
import { MAX_FAILED_PIN_COUNT, signOutSharedAccount } from './sharedAccounts';
import { signOut } from './signOut';
import { endToken } from './tokenRevocation';
import { clearUserCache } from '../cache/userCache';

const PIN_THROTTLE_MS = 60_000;

export type PinError = 'wrongPin' | 'pinThrottled';

/** Writes to the keystore first, so that killing the app never ends child mode. */
async function setChildMode(runtime: AppRuntime, childMode: ChildMode | null): Promise<void> {
  await writeChildMode(runtime.services.keystore, childMode);
  runtime.authStore.setState({ childMode });
}

/** The signed-in adult's PIN: that of the shared tablet, or the one chosen for child mode. */
export function findAdultPinHash({
  session,
  sharedAccounts,
  childModePin,
}: AuthState): string | undefined {
  return [...sharedAccounts, childModePin].find(entry => entry?.userId === session?.user.id)
    ?.pinHash;
}

/** Stores the PIN until the user signs out, and returns its hash. */
export async function saveChildModePin(
  runtime: AppRuntime,
  userId: string,
  pin: string
): Promise<string> {
  const childModePin = { userId, pinHash: await hashPin(userId, pin) };
  await writeChildModePin(runtime.services.keystore, childModePin);
  runtime.authStore.setState({ childModePin });
  return childModePin.pinHash;
}

export async function startChildMode(
  runtime: AppRuntime,
  options: Omit<ChildMode, 'failedPinCount' | 'pinRetryTime'>
): Promise<void> {
  await setChildMode(runtime, { ...options, failedPinCount: 0, pinRetryTime: 0 });
  // A toast's action, such as Undo, would run as the adult.
  runtime.toastStore.setState({ toast: null });
}

/** Wrong PINs pause the pad instead of signing out, because children press it for fun. */
export async function exitChildMode(
  runtime: AppRuntime,
  childMode: ChildMode,
  pin: string
): Promise<PinError | undefined> {
  if (Date.now() < childMode.pinRetryTime) return 'pinThrottled';
  if ((await hashPin(childMode.userId, pin)) === childMode.pinHash) {
    await setChildMode(runtime, null);
    return undefined;
  }
  const failedPinCount = childMode.failedPinCount + 1;
  const isThrottled = failedPinCount >= MAX_FAILED_PIN_COUNT;
  const pinRetryTime = isThrottled ? Date.now() + PIN_THROTTLE_MS : 0;
  await setChildMode(runtime, { ...childMode, failedPinCount, pinRetryTime });
  return isThrottled ? 'pinThrottled' : 'wrongPin';
}

/** For a forgotten PIN. Child mode ends last, when nothing on the device opens the account. */
export async function abandonChildMode(runtime: AppRuntime, { userId }: ChildMode): Promise<void> {
  await signOut(runtime, { forgetCredentials: true });

  // After a restart there is no session to sign out, only what the keystore holds.
  const { savedSignIn, sharedAccounts } = runtime.authStore.getState();
  const sharedAccount = sharedAccounts.find(account => account.userId === userId);
  if (sharedAccount) await signOutSharedAccount(runtime, sharedAccount);
  if (savedSignIn?.token) await endToken(runtime, savedSignIn.token);
  await setSavedSignIn(runtime, null);
  await writeChildModePin(runtime.services.keystore, null);
  runtime.authStore.setState({ childModePin: null });
  await clearUserCache(runtime.services, userId);
  await setChildMode(runtime, null);
}
