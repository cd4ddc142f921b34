import {
  notificationSettingsSchema,
  type NotificationSettings,
} from '@kvist/contract/notifications';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { useApiMutation, useApiQuery, type ApiMutation, type RecordQueryResult } from './api';
import { useIsForeground, useIsOnlineInForeground } from './foreground';
import { useServices, useUserRuntime } from './runtime';

const SETTINGS_PATH = '/notification-settings';

/** Checks the token on every return to the app, since it and the permission can change. */
export function usePushRegistration(): void {
  const { push } = useServices();
  const { api } = useUserRuntime();
  const canRegister = useIsOnlineInForeground();
  const registeredToken = useRef<string>(undefined);

  useEffect(() => {
    async function registerDevice(): Promise<void> {
      const pushToken = await push.register();
      if (!pushToken || pushToken === registeredToken.current) return;
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      await api.sendRequest({ method: 'put', path: '/devices', body: { pushToken, platform } });
      registeredToken.current = pushToken;
    }
    // The app works without push, and the next return to it tries again.
    if (canRegister) registerDevice().catch(() => undefined);
  }, [canRegister, push, api]);
}

/** Checks again when the user returns from the device's settings. */
export function useHasPushPermission(): boolean {
  const { push } = useServices();
  const isForeground = useIsForeground();
  const [hasPermission, setHasPermission] = useState(true);
  useEffect(() => {
    if (isForeground) void push.hasPermission().then(setHasPermission);
  }, [isForeground, push]);
  return hasPermission;
}

export function useNotificationSettingsQuery(): RecordQueryResult<NotificationSettings> {
  return useApiQuery({ path: SETTINGS_PATH, schema: notificationSettingsSchema, isScoped: false });
}

export function useSaveNotificationSettingsMutation(): ApiMutation<NotificationSettings> {
  return useApiMutation({
    buildRequest: body => ({ method: 'put', path: SETTINGS_PATH, body }),
    invalidatedPaths: [SETTINGS_PATH],
    scope: { id: SETTINGS_PATH },
  });
}
