import { createContext, use, type Context } from 'react';
import { useStore } from 'zustand';

import type { AppRuntime } from '../services/appRuntime';
import type { DeviceServices } from '../services/device/deviceServices';
import type { UserRuntime } from '../services/userRuntime';
import type { AuthState } from '../store/authStore';
import type { PreferencesState } from '../store/preferencesStore';
import type { SettingsState } from '../store/settingsStore';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);
export const UserRuntimeContext = createContext<UserRuntime | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${name} has no provider above this component`);
  return value;
}

export function useAppRuntime(): AppRuntime {
  return useRequiredContext(AppRuntimeContext, 'AppRuntimeContext');
}

export function useUserRuntime(): UserRuntime {
  return useRequiredContext(UserRuntimeContext, 'UserRuntimeContext');
}

export function useServices(): DeviceServices {
  return useAppRuntime().services;
}

export function useSettings<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useAppRuntime().settingsStore, selector);
}

export function useAuthState<Value>(selector: (state: AuthState) => Value): Value {
  return useStore(useAppRuntime().authStore, selector);
}

export function usePreferences<Value>(selector: (state: PreferencesState) => Value): Value {
  return useStore(useUserRuntime().preferencesStore, selector);
}
