import type { PasswordSignIn, Session } from '@kvist/contract/auth';
import { createStore, type StoreApi } from 'zustand';

import type { RequestScope } from '../types/sync';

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

/** The PIN that an adult has chosen for leaving child mode. Kept in the keystore. */
export interface ChildModePin {
  userId: string;
  pinHash: string;
}

/** Kept in the keystore while child mode is on, so that it outlasts a restart and a sign-out. */
export interface ChildMode extends ChildModePin {
  scope: Required<RequestScope>;
  childName: string;
  failedPinCount: number;
  /** Milliseconds since the epoch. No PIN is accepted before it. */
  pinRetryTime: number;
}

export type KeystoreState = Pick<
  AuthState,
  'savedSignIn' | 'sharedAccounts' | 'childMode' | 'childModePin'
>;

export interface AuthState {
  session: Session | null;
  /** The credentials of this session, in memory only, so that Remember me can be turned on later. */
  credentials?: PasswordSignIn;
  savedSignIn: SavedSignIn | null;
  sharedAccounts: SharedAccount[];
  childMode: ChildMode | null;
  childModePin: ChildModePin | null;
  /** Why the last session ended, when the user did not end it. */
  signOutReason: 'sessionExpired' | 'tooManyPins' | null;
}

export function createAuthStore(keystoreState: KeystoreState): StoreApi<AuthState> {
  return createStore<AuthState>(() => ({ ...keystoreState, session: null, signOutReason: null }));
}
