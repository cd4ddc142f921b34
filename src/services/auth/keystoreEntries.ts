import { compact } from 'es-toolkit/array';

import type {
  ChildMode,
  ChildModePin,
  KeystoreState,
  SavedSignIn,
  SharedAccount,
} from '../../store/authStore';
import type { SecureStorage } from '../../types/storage';

const SAVED_SIGN_IN_KEY = 'savedSignIn';
const SHARED_USER_IDS_KEY = 'sharedUserIds';
const ENDED_TOKENS_KEY = 'endedTokens';
const CHILD_MODE_KEY = 'childMode';
const CHILD_MODE_PIN_KEY = 'childModePin';

// One entry per account, because some iOS releases refuse keystore values over 2 KB.
function getSharedAccountKey(userId: string): string {
  return `sharedAccount.${userId}`;
}

/** An entry that the OS can no longer decrypt counts as missing, and the user signs in again. */
async function readEntry<Value>(keystore: SecureStorage, key: string): Promise<Value | null> {
  return JSON.parse((await keystore.getItem(key).catch(() => null)) ?? 'null');
}

function writeEntry(keystore: SecureStorage, key: string, value: object | null): Promise<void> {
  const isEmpty = value === null || (Array.isArray(value) && value.length === 0);
  return isEmpty ? keystore.removeItem(key) : keystore.setItem(key, JSON.stringify(value));
}

export async function readKeystoreState(keystore: SecureStorage): Promise<KeystoreState> {
  const userIds = (await readEntry<string[]>(keystore, SHARED_USER_IDS_KEY)) ?? [];
  const accounts = await Promise.all(
    userIds.map(userId => readEntry<SharedAccount>(keystore, getSharedAccountKey(userId)))
  );
  return {
    savedSignIn: await readEntry<SavedSignIn>(keystore, SAVED_SIGN_IN_KEY),
    sharedAccounts: accounts.filter(account => account !== null),
    childMode: await readEntry<ChildMode>(keystore, CHILD_MODE_KEY),
    childModePin: await readEntry<ChildModePin>(keystore, CHILD_MODE_PIN_KEY),
  };
}

export function writeChildMode(
  keystore: SecureStorage,
  childMode: ChildMode | null
): Promise<void> {
  return writeEntry(keystore, CHILD_MODE_KEY, childMode);
}

export function writeChildModePin(
  keystore: SecureStorage,
  pin: ChildModePin | null
): Promise<void> {
  return writeEntry(keystore, CHILD_MODE_PIN_KEY, pin);
}

export function writeSavedSignIn(
  keystore: SecureStorage,
  savedSignIn: SavedSignIn | null
): Promise<void> {
  return writeEntry(keystore, SAVED_SIGN_IN_KEY, savedSignIn);
}

export async function writeSharedAccount(
  keystore: SecureStorage,
  userId: string,
  account: SharedAccount | null
): Promise<void> {
  const userIds = (await readEntry<string[]>(keystore, SHARED_USER_IDS_KEY)) ?? [];
  const otherIds = userIds.filter(id => id !== userId);
  await writeEntry(keystore, getSharedAccountKey(userId), account);
  await writeEntry(keystore, SHARED_USER_IDS_KEY, account ? [...otherIds, userId] : otherIds);
}

/** Tokens whose session ended while the server was unreachable. */
export async function readEndedTokens(keystore: SecureStorage): Promise<string[]> {
  return (await readEntry<string[]>(keystore, ENDED_TOKENS_KEY)) ?? [];
}

export function writeEndedTokens(keystore: SecureStorage, tokens: string[]): Promise<void> {
  return writeEntry(keystore, ENDED_TOKENS_KEY, tokens);
}

/** Deletes every sign-in and PIN, and leaves their tokens for `revokeEndedTokens`. */
export async function clearKeystoreState(keystore: SecureStorage): Promise<void> {
  const { savedSignIn, sharedAccounts } = await readKeystoreState(keystore);
  const tokens = compact([savedSignIn, ...sharedAccounts].map(entry => entry?.token));
  await writeEndedTokens(keystore, [...(await readEndedTokens(keystore)), ...tokens]);
  await writeSavedSignIn(keystore, null);
  for (const { userId } of sharedAccounts) await writeSharedAccount(keystore, userId, null);
  await writeChildModePin(keystore, null);
  await writeChildMode(keystore, null);
}
