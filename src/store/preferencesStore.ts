import type { Role } from '@kvist/contract/roles';
import type { StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';

import { createPersistedStore } from './persistedStore';
import { getUserKeyPrefix } from './storageKeys';

/** One user's choices on this device. */
export interface PreferencesState {
  schoolId: string | null;
  role: Role | null;
  groupId: string | null;
  childId: string | null;
  /** The draft whose editor is open. It reopens after a restart or a new sign-in. */
  openDraftId: string | null;
  wasRememberMeOffered: boolean;
}

export function createPreferencesStore(
  storage: StateStorage,
  userId: string
): Promise<StoreApi<PreferencesState>> {
  return createPersistedStore<PreferencesState>(storage, getUserKeyPrefix(userId, 'preferences'), {
    schoolId: null,
    role: null,
    groupId: null,
    childId: null,
    openDraftId: null,
    wasRememberMeOffered: false,
  });
}
