import type { Locale } from '@kvist/contract/auth';
import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand';

import { createI18n, selectLanguage } from '../i18n/createI18n';
import { createAuthStore, type AuthState } from '../store/authStore';
import { createSettingsStore, type SettingsState } from '../store/settingsStore';
import { createToastStore, type ToastState } from '../store/toastStore';
import { clearKeystoreState, readKeystoreState } from './auth/keystoreEntries';
import { findSavedSession } from './auth/savedSignIn';
import { withValueLimit } from './cache/valueLimit';
import type { DeviceServices } from './device/deviceServices';
import { createShareInbox, type ShareInbox } from './shares/shareInbox';

/** The state that exists whether or not anyone is signed in. */
export interface AppRuntime {
  apiUrl: string;
  services: DeviceServices;
  i18n: I18n;
  settingsStore: StoreApi<SettingsState>;
  authStore: StoreApi<AuthState>;
  toastStore: StoreApi<ToastState>;
  shareInbox: ShareInbox;
}

async function loadAuthStore(services: DeviceServices): Promise<StoreApi<AuthState>> {
  const authStore = createAuthStore(await readKeystoreState(services.keystore));
  const { savedSignIn } = authStore.getState();
  // A remembered password pre-fills the sign-in form. e-ID has none, so its session resumes.
  if (savedSignIn && !savedSignIn.credentials) {
    authStore.setState({ session: (await findSavedSession(services, savedSignIn)) ?? null });
  }
  return authStore;
}

/** The language chosen in Settings, or else the device's. */
export function getLanguage({
  services,
  settingsStore,
}: Pick<AppRuntime, 'services' | 'settingsStore'>): Locale {
  return settingsStore.getState().language ?? selectLanguage(services.system.listLanguageCodes());
}

export async function createAppRuntime(
  apiUrl: string,
  deviceServices: DeviceServices
): Promise<AppRuntime> {
  const services = { ...deviceServices, storage: withValueLimit(deviceServices.storage) };
  const settingsStore = await createSettingsStore(services.storage);
  // The iOS keychain outlasts an uninstall. Entries that predate the first sign-in come from there.
  if (settingsStore.getState().lastUserId === null) await clearKeystoreState(services.keystore);
  const [authStore, shareInbox] = await Promise.all([
    loadAuthStore(services),
    createShareInbox(services),
  ]);
  return {
    apiUrl,
    services,
    i18n: await createI18n(getLanguage({ services, settingsStore })),
    settingsStore,
    authStore,
    toastStore: createToastStore(),
    shareInbox,
  };
}
