import type { PasswordSignIn, Session } from '@kvist/contract/auth';
import { createStore, type StoreApi } from 'zustand';

/** What Remember me keeps in the keystore. Signing out removes `token`. */
export interface SavedSignIn {
  userId: string;
  credentials?: PasswordSignIn;
  token?: string;
}

/** A colleague who stays signed in on a shared tablet. Kept in the keystore. */
export interface SharedAccount {
  userId: string;
  displayName: string;
  token: string;
  pinHash: string;
  failedPinCount: number;
}

export interface AuthState {
  session: Session | null;
  /** The credentials of this session, in memory only, so that Remember me can be turned on later. */
  credentials?: PasswordSignIn;
  savedSignIn: SavedSignIn | null;
  sharedAccounts: SharedAccount[];
  /** Why the last session ended, when the user did not end it. */
  signOutReason: 'sessionExpired' | 'tooManyPins' | null;
}

export function createAuthStore(
  keystoreState: Pick<AuthState, 'savedSignIn' | 'sharedAccounts'>
): StoreApi<AuthState> {
  return createStore<AuthState>(() => ({ ...keystoreState, session: null, signOutReason: null }));
}
