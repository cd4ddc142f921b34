import type { Locale } from '@kvist/contract/auth';
import type { StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';

import { createPersistedStore } from './persistedStore';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Settings of the device, shared by everyone who signs in on it. */
export interface SettingsState {
  /** Null until a user chooses; the device's language applies meanwhile. */
  language: Locale | null;
  theme: ThemePreference;
  isSharedTablet: boolean;
  lastUserId: string | null;
}

export function createSettingsStore(storage: StateStorage): Promise<StoreApi<SettingsState>> {
  return createPersistedStore<SettingsState>(storage, 'settings', {
    language: null,
    theme: 'system',
    isSharedTablet: false,
    lastUserId: null,
  });
}
